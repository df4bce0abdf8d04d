import axios, { type Method } from "axios";
import { createStore, type StoreApi } from "zustand";
import type { Clock } from "@/shared/services";
import type { DevState } from "../api/devState";

export interface DevServer {
  /** Null until the first response. */
  stateStore: StoreApi<DevState | null>;
  /** The system clock, advanced by the same offset as the server's. */
  clock: Clock;
  sendRequest(method: Method, path: string, body?: object): Promise<void>;
}

export function createDevServer(apiBaseUrl: string): DevServer {
  const stateStore = createStore<DevState | null>(() => null);

  async function sendRequest(method: Method, path: string, body?: object): Promise<void> {
    try {
      const response = await axios<DevState>({ method, url: apiBaseUrl + path, data: body });
      stateStore.setState(response.data, true);
    } catch (error) {
      console.warn(`${method} ${path} failed: ${String(error)}`);
    }
  }

  void sendRequest("GET", "/dev/state");
  return {
    stateStore,
    clock: { getCurrentTime: () => new Date(Date.now() + (stateStore.getState()?.clockOffsetMs ?? 0)) },
    sendRequest,
  };
}
