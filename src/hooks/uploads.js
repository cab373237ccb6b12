import { useMemo } from 'react';
import { isUploadUrl } from '../api/client';
import { getDevice } from '../device/currentDevice';
import { useSessionStore } from '../session/sessionStore';

/** The `expo-image` source for a private upload or a file on the phone. */
export function useImageSource(uri) {
  const token = useSessionStore((state) => state.token);
  return useMemo(
    () =>
      isUploadUrl(uri)
        ? { uri: getDevice().apiUrl + uri, headers: { Authorization: `Bearer ${token}` } }
        : { uri },
    [uri, token],
  );
}
