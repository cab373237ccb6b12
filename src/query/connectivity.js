import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// NetInfo would otherwise poll a third party's address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Feeds react-query's managers, which the rest of the app subscribes to. Returns the unsubscribe. */
export function watchConnectivity() {
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetwork();
    subscription.remove();
  };
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls `listener` when the network returns or the app comes to the foreground. Returns the unsubscribe. */
export function subscribeToResume(listener) {
  const unsubscribes = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isOn) => isOn && listener()),
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
