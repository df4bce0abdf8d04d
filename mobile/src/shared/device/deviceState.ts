import { focusManager, onlineManager } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

// isInternetReachable is ignored: Android reports false on a LAN without internet, where the API may be reachable.
function applyNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Feeds the network and app state to TanStack Query's managers. Returns a function that stops monitoring. */
export function monitorDeviceState(): () => void {
  void getNetworkStateAsync().then(applyNetworkState);
  const networkSubscription = addNetworkStateListener(applyNetworkState);
  const appStateSubscription = AppState.addEventListener("change", appState => {
    focusManager.setFocused(appState === "active");
    // A suspended app receives no network events.
    if (appState === "active") void getNetworkStateAsync().then(applyNetworkState);
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
