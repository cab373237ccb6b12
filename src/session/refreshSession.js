import { api } from '../api/client';
import { saveSession, selectSignedInUserId, useSessionStore } from './sessionStore';

/** Renews the token and reloads the user. A failure leaves the current session, which the next call renews. */
export async function refreshSession() {
  const session = await api.auth.refreshSession().catch(() => null);
  if (session && session.user.id === selectSignedInUserId(useSessionStore.getState()))
    await saveSession(session);
}
