import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { getDevice } from '../device/currentDevice';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

/** `user` outlives `token`, so that screens can finish rendering while the app returns to sign-in. */
export const useSessionStore = create(() => ({ token: null, user: null, hasExpired: false }));

/** @returns {import('../api/generated/client').User} */
export function useUser() {
  return useSessionStore((state) => state.user);
}

export function selectSignedInUserId({ token, user }) {
  return token ? user.id : null;
}

/** Loads the stored session, unless one is already in memory. */
export async function restoreSession() {
  if (useSessionStore.getState().token) return;
  const [token, userJson] = await Promise.all([
    getDevice().secureStore.getItem(TOKEN_KEY),
    AsyncStorage.getItem(USER_KEY),
  ]);
  if (!token || !userJson) return;
  const [claims, user] = [jwtDecode(token), JSON.parse(userJson)];
  if (claims.sub !== user.id) return;
  if (claims.exp * 1000 <= Date.now()) useSessionStore.setState({ hasExpired: true });
  else useSessionStore.setState({ token, user });
}

/** @param {import('../api/generated/client').Session} session */
export async function saveSession({ token, user }) {
  useSessionStore.setState({ token, user, hasExpired: false });
  await Promise.all([getDevice().secureStore.setItem(TOKEN_KEY, token), saveUser(user)]);
}

/** @param {import('../api/generated/client').User} user */
export async function saveUser(user) {
  useSessionStore.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function clearSession() {
  useSessionStore.setState({ token: null });
  await Promise.all([getDevice().secureStore.removeItem(TOKEN_KEY), AsyncStorage.removeItem(USER_KEY)]);
}

export function expireSession() {
  if (!useSessionStore.getState().token) return;
  useSessionStore.setState({ hasExpired: true });
  clearSession();
}
