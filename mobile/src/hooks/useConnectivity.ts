import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// NetInfo's reachability probe would call a third-party server.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribeToOnlineState = (onChange: () => void) => onlineManager.subscribe(onChange);
const subscribeToFocusState = (onChange: () => void) => focusManager.subscribe(onChange);

/** Feeds the network and foreground state to TanStack Query. App calls it once. */
export function useConnectivityTracking(): void {
  useEffect(() => {
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, []);
}

/** Reports whether the device has a network connection. The server may still be unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
