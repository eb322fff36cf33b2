import { type Database, isRemote, refreshOnChange } from "@allergy-diary/data";
import { createSyncStoragePersister } from "@tanstack/query-sync-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import type { MMKV } from "react-native-mmkv";
import { useClockStore } from "~/stores/clock-store";

/** An answer that arrived under a fast clock would count as fresh until the clock had caught up with it. */
function expireFutureAnswers(client: QueryClient) {
  void client.invalidateQueries({
    predicate: (query) => isRemote(query) && !query.state.isInvalidated && query.state.dataUpdatedAt > Date.now(),
  });
}

/** A query client that follows the database, and keeps the backend's answers across restarts. */
export async function openQueryCache(db: Database, cache: MMKV) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: 1 }, mutations: { networkMode: "always" } },
  });
  let isOpen = true;
  const storage = {
    getItem: (key: string) => cache.getString(key) ?? null,
    // The persister writes after a delay, which may end after a wipe.
    setItem: (key: string, value: string) => isOpen && cache.set(key, value),
    removeItem: (key: string) => cache.remove(key),
  };
  const [stopPersisting, restored] = persistQueryClient({
    queryClient,
    persister: createSyncStoragePersister({ storage }),
    maxAge: Infinity,
    // Data outlives a failed refresh, which is when it is needed most.
    dehydrateOptions: { shouldDehydrateQuery: (query) => isRemote(query) && query.state.data !== undefined },
    hydrateOptions: { defaultOptions: { queries: { gcTime: 24 * 3_600_000 } } },
  });
  // An unreadable cache is discarded by the persister, and costs only a request.
  await restored.catch(() => undefined);
  refreshOnChange(db, queryClient);
  expireFutureAnswers(queryClient);
  const stopExpiring = useClockStore.subscribe(() => expireFutureAnswers(queryClient));

  function close() {
    isOpen = false;
    stopPersisting();
    stopExpiring();
    queryClient.clear();
  }
  return { queryClient, close };
}
