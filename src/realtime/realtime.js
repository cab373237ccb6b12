import { getDevice } from '../device/currentDevice';
import { subscribeToResume } from '../query/connectivity';
import { EVENT_SCOPES } from '../query/eventScopes';
import { queryClient } from '../query/queryClient';
import { refreshSession } from '../session/refreshSession';
import { useSessionStore } from '../session/sessionStore';
import { startSocketClient } from './socketClient';

/** Events that arrive within this time share one refetch. */
const BATCH_DELAY_MS = 150;

const listenersByType = new Map();

/** Calls `listener` with the data of each event of `type`. Returns the unsubscribe. */
export function subscribeToEvent(type, listener) {
  if (!listenersByType.has(type)) listenersByType.set(type, new Set());
  listenersByType.get(type).add(listener);
  return () => listenersByType.get(type).delete(listener);
}

/** Connects the signed-in user's socket, and returns the function that disconnects it. */
export function startRealtime() {
  const staleScopes = new Set();
  let batchTimer = null;
  let hasOpened = false;

  function invalidateStaleScopes() {
    queryClient.invalidateQueries({ predicate: ({ queryKey }) => staleScopes.has(queryKey[0]) });
    staleScopes.clear();
    batchTimer = null;
  }

  function dispatchEvent({ type, data }) {
    listenersByType.get(type)?.forEach((listener) => listener(data));
    EVENT_SCOPES[type]?.forEach((scope) => staleScopes.add(scope));
    if (staleScopes.size > 0) batchTimer ??= setTimeout(invalidateStaleScopes, BATCH_DELAY_MS);
  }

  function refetchMissed() {
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    // The server also closes a socket when the user's org or roles change.
    if (hasOpened) refreshSession();
    hasOpened = true;
    dispatchEvent({ type: 'socket.opened' });
  }

  const { apiUrl, openSocket } = getDevice();
  const client = startSocketClient({
    openSocket: () => openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`, useSessionStore.getState().token),
    onOpen: refetchMissed,
    onEvent: dispatchEvent,
  });
  const unsubscribe = subscribeToResume(client.reconnect);
  return () => {
    unsubscribe();
    client.stop();
    clearTimeout(batchTimer);
  };
}
