import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the query cache when the device goes offline and when the app comes to the front. Returns how to stop. */
export function watchConnectivity(): () => void {
  const report = ({ isConnected }: NetworkState): void => onlineManager.setOnline(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const network = addNetworkStateListener(report);
  const focus = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  return () => {
    network.remove();
    focus.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls the listener each time the app comes to the front. Returns how to stop. */
export function onForeground(listener: () => unknown): () => void {
  return focusManager.subscribe((focused) => focused && listener());
}
