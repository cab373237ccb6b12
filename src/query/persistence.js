import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { CACHE_LIFETIME_MS, queryClient } from './queryClient';

/** Android's AsyncStorage cannot read back an entry past 2 MB. */
const MAX_CHARACTER_COUNT = 700_000;

/** Keeps the first page of each list, and the most recently updated queries that fit. */
function serializeCache({ clientState, ...envelope }) {
  const queries = [];
  let characterCount = 0;
  for (const query of [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )) {
    const { data } = query.state;
    const firstPage = data.pages
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : data;
    const stored = {
      ...query,
      state: { ...query.state, data: firstPage, status: 'success', error: null, isInvalidated: true },
    };
    const length = JSON.stringify(stored).length;
    if (characterCount + length > MAX_CHARACTER_COUNT) continue;
    characterCount += length;
    queries.push(stored);
  }
  return JSON.stringify({ ...envelope, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

// The default leaves out a query whose last refetch failed, which is every query while offline.
const shouldDehydrateQuery = (query) => Boolean(query.state.data) && query.meta?.isPersisted !== false;

function buildOptions(userId) {
  return {
    queryClient,
    persister,
    buster: userId,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}

export function restoreQueryCache(userId) {
  return persistQueryClientRestore(buildOptions(userId));
}

export function saveQueryCache(userId) {
  return persistQueryClientSave(buildOptions(userId));
}

/** Saves the cache after each change. Returns the function that stops that. */
export function persistQueryCache(userId) {
  return persistQueryClientSubscribe(buildOptions(userId));
}

export function clearQueryCache() {
  queryClient.clear();
  // Written through the persister's throttle, so that a save still waiting there cannot bring the data back.
  return persister.persistClient({ timestamp: 0, buster: '', clientState: { mutations: [], queries: [] } });
}
