import { isRefusal, SECOND } from '@online-classes/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import type { Store } from './store';

export const QUERY_CACHE_KEY = 'queries';

/** One account's copy of what it has read. By default TanStack would drop it after a day, or after one failed refetch. */
export function createQueryCache(store: Store) {
  const client = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (isRefusal(error, 'no_access')) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // The connection decides what "online" means, and the account refetches when it returns.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: 15 * SECOND,
        gcTime: Infinity,
      },
    },
  });

  const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
    persister: createAsyncStoragePersister({ storage: store.documents, key: QUERY_CACHE_KEY }),
    maxAge: Infinity,
    buster: version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, options }) => state.data !== undefined && options.gcTime !== 0,
    },
  };

  async function invalidate(queryKey: string[]) {
    // A first fetch that is still in flight may predate the change, and TanStack would settle for it.
    await client.cancelQueries({ queryKey });
    await client.invalidateQueries({ queryKey });
  }

  const refetchStale = () =>
    client.refetchQueries(
      { type: 'active', predicate: (query) => query.isStale() || query.state.status === 'error' },
      { cancelRefetch: false },
    );

  // The app may have been killed between hearing of a change and storing it, so nothing restored counts as fresh.
  const onSuccess = () => client.invalidateQueries({ refetchType: 'none' });

  return { client, provider: { client, persistOptions, onSuccess }, invalidate, refetchStale };
}
