import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { millisecondsInDay } from "date-fns/constants";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { accountStorage, subscribeToAccountReset } from "../storage";
import { isRetryableError } from "./apiError";

/** Increment when the shape of a cached response changes; a cache with another version is discarded. */
const CACHE_FORMAT_VERSION = "1";
const UNUSED_QUERY_MAX_AGE_MS = 30 * millisecondsInDay;
const PERSIST_THROTTLE_MS = 250;
const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 2;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // An offline mutation fails visibly. Writes that must work offline have their own persisted queues.
      mutations: { networkMode: "always" },
    },
  });
}

// The default predicate drops a query whose last refetch failed, which would empty the offline cache.
function isQueryPersistable(query: Query): boolean {
  if (query.meta?.isTransient) return false;
  const isRecent = Date.now() - query.state.dataUpdatedAt < UNUSED_QUERY_MAX_AGE_MS;
  return query.state.data !== undefined && (isRecent || query.isActive());
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({ storage: accountStorage, key: "query-cache", throttleTime: PERSIST_THROTTLE_MS }),
  );

  useEffect(() => subscribeToAccountReset(() => queryClient.clear()), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster: CACHE_FORMAT_VERSION,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: isQueryPersistable, shouldDehydrateMutation: () => false },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
