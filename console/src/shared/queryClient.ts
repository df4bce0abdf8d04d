import { QueryClient, type QueryKey } from "@tanstack/react-query";
import { useSessionStore } from "./session";

export const QUEUE_POLL_INTERVAL_MS = 15_000;

// With networkMode "always", an offline request fails visibly instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: "always" }, mutations: { networkMode: "always" } },
});

useSessionStore.subscribe(session => {
  if (!session.tokens) queryClient.clear();
});

export async function removeQueueItem(queryKey: QueryKey, itemId: string): Promise<void> {
  // A poll that started earlier would otherwise restore the item.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<{ id: string }[]>(queryKey, items => items?.filter(item => item.id !== itemId));
}
