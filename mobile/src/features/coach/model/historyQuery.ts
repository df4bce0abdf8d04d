import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { COACH_PAGE_SIZE, coachMessageSchema, type CoachMessage } from "@triplate/contract";
import { useApiClient } from "@/shared/api";

const HISTORY_QUERY_KEY = ["coach-messages"];

/** Pages are ordered newest first, and the messages of a page oldest first. */
type History = InfiniteData<CoachMessage[]>;

function flattenHistory(history: History): CoachMessage[] {
  return [...history.pages].reverse().flat();
}

export function useHistoryQuery(): UseInfiniteQueryResult<CoachMessage[]> {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: async ({ pageParam }) => {
      const response = await api.get("/coach/messages", { params: { before: pageParam } });
      return coachMessageSchema.array().parse(response.data);
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => (page.length < COACH_PAGE_SIZE ? null : page[0]?.id),
    select: flattenHistory,
  });
}

async function updateCachedPages(
  queryClient: QueryClient,
  updatePage: (page: CoachMessage[], pageIndex: number) => CoachMessage[],
): Promise<void> {
  // A fetch that started earlier would otherwise overwrite the update.
  await queryClient.cancelQueries({ queryKey: HISTORY_QUERY_KEY });
  queryClient.setQueryData<History>(
    HISTORY_QUERY_KEY,
    history => history && { ...history, pages: history.pages.map(updatePage) },
  );
}

/** A retried message moves to the end of the history, as it does on the server. */
export function appendToHistory(queryClient: QueryClient, messages: CoachMessage[]): Promise<void> {
  return updateCachedPages(queryClient, (page, pageIndex) => {
    const otherMessages = page.filter(cached => !messages.some(({ id }) => id === cached.id));
    return pageIndex === 0 ? [...otherMessages, ...messages] : otherMessages;
  });
}

export function markMessageReported(queryClient: QueryClient, messageId: string): Promise<void> {
  return updateCachedPages(queryClient, page =>
    page.map(message => (message.id === messageId ? { ...message, reported: true } : message)),
  );
}
