import { PermissionStatus, type PermissionResponse } from "expo";
import { useCallback, useEffect } from "react";
import { create } from "zustand";
import { useIsForeground } from "./deviceState";

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionState = "granted" | "undetermined" | "denied" | "blocked";

export interface PermissionAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

interface Permission {
  /** Undefined until the first read completes. */
  state: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

export function getPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === PermissionStatus.GRANTED) return "granted";
  if (status === PermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}

// Shared by all callers, so that a permission granted on one screen is observed everywhere.
const usePermissionStore = create<ReadonlyMap<PermissionAdapter, PermissionState>>(() => new Map());

function storePermissionState(adapter: PermissionAdapter, state: PermissionState): void {
  usePermissionStore.setState(states => new Map(states).set(adapter, state), true);
}

/** Reads the permission again on each return to the foreground, because the system settings can change it. */
export function usePermission(adapter: PermissionAdapter): Permission {
  const state = usePermissionStore(states => states.get(adapter));
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void adapter.getPermission().then(currentState => storePermissionState(adapter, currentState));
  }, [adapter, isForeground]);

  const requestPermission = useCallback(async () => {
    const requestedState = await adapter.requestPermission();
    storePermissionState(adapter, requestedState);
    return requestedState;
  }, [adapter]);

  return { state, requestPermission };
}
