import { isRefusal, SECOND } from '@online-classes/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit';
import { createStore as createState } from 'zustand';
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

  const isRestored = createState(() => false);
  async function restoreAndKeep() {
    const persister = createAsyncStoragePersister({ storage: store.documents, key: QUERY_CACHE_KEY });
    const kept = { queryClient: client, persister, buster: version };
    // A copy that cannot be read is dropped, and the cache starts empty.
    await persistQueryClientRestore({ ...kept, maxAge: Infinity }).catch(noop);
    // The app may have been killed between hearing of a change and storing it, so nothing restored counts as fresh.
    await client.invalidateQueries({ refetchType: 'none' });
    persistQueryClientSubscribe({
      ...kept,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, options }) => state.data !== undefined && options.gcTime !== 0,
      },
    });
    isRestored.setState(true);
  }
  const restoring = restoreAndKeep();

  async function invalidate(queryKey: string[]) {
    // A fetch in flight may predate the change, yet TanStack settles for a first one, or one that no screen shows.
    // It is repeated and not cancelled, since on a slow network starting again would keep its screen empty.
    const repeats = client
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: 'fetching' })
      .filter((query) => query.state.data === undefined || !query.isActive())
      .map(async (query) => {
        await query.promise?.catch(noop);
        await client.invalidateQueries({ queryKey: query.queryKey, exact: true });
      });
    await Promise.all([client.invalidateQueries({ queryKey }), ...repeats]);
  }

  const refetchStale = () =>
    client.refetchQueries(
      { type: 'active', predicate: (query) => query.isStale() || query.state.status === 'error' },
      { cancelRefetch: false },
    );

  return { client, restoring, isRestored, invalidate, refetchStale };
}
