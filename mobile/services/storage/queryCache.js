import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { isOfflineError } from '../api/ApiError';

/** Raise `version` when the shape of any cached response changes. */
const QUERY_CACHE_RECORD = { name: 'queryCache', version: 1 };

const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 5000;
const MAX_RETRY_COUNT = 3;

// Android cannot read an AsyncStorage entry above 2 MB, so the stored cache is bounded.
const MAX_STORED_PAGES = 2;
const MAX_STORED_QUERIES = { default: 20, nearby: 4 };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: MAX_AGE_MS,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        // React Query pauses a retry until the backend is reachable again.
        retry: (failureCount, error) => isOfflineError(error) && failureCount < MAX_RETRY_COUNT,
      },
      // The default mode would queue a write while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Shortens the data of an infinite query. Other data is returned unchanged. */
export function keepFirstPages(data, pageCount = MAX_STORED_PAGES) {
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

function keepNewestQueries(snapshot) {
  const countByResource = {};
  const queries = [...snapshot.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [resource] }) => {
      countByResource[resource] = (countByResource[resource] ?? 0) + 1;
      const limit = MAX_STORED_QUERIES[resource] ?? MAX_STORED_QUERIES.default;
      return countByResource[resource] <= limit;
    });
  return { ...snapshot, clientState: { mutations: [], queries } };
}

/** Unlike the default filter, this keeps the data of a query whose latest refetch failed. */
function shouldStoreQuery(query) {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** Restores `queryClient` from `userStore` and stores its changes. Resolves with a stop function. */
export async function persistQueryCache(queryClient, userStore) {
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: () => userStore.getValue(QUERY_CACHE_RECORD),
      setItem: (_key, snapshot) => userStore.setValue(QUERY_CACHE_RECORD, snapshot),
      removeItem: () => userStore.setValue(QUERY_CACHE_RECORD, null),
    },
    // The record store does the JSON encoding.
    serialize: keepNewestQueries,
    deserialize: (snapshot) => snapshot,
  });
  // A snapshot that fails to restore is removed, and the cache starts empty.
  await Promise.allSettled([
    persistQueryClientRestore({ queryClient, persister, maxAge: MAX_AGE_MS }),
  ]);
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery, serializeData: keepFirstPages },
  });
}
