import type { AxiosInstance } from "axios";
import { createContext, use, useState, type PropsWithChildren, type ReactElement } from "react";
import { useServices } from "../services";
import { createApiConnection, type ApiConnection } from "./apiClient";
import type { TokenManager } from "./tokenManager";

const ApiContext = createContext<ApiConnection | undefined>(undefined);

interface ApiProviderProps extends PropsWithChildren {
  onSessionExpired: () => void;
}

export function ApiProvider({ onSessionExpired, children }: ApiProviderProps): ReactElement {
  const { apiBaseUrl, tokenStorage } = useServices();
  const [connection] = useState(() => createApiConnection(apiBaseUrl, tokenStorage, onSessionExpired));
  return <ApiContext value={connection}>{children}</ApiContext>;
}

function useApiConnection(): ApiConnection {
  const connection = use(ApiContext);
  if (!connection) throw new Error("useApiClient and useTokenManager require an ApiProvider");
  return connection;
}

/** An axios instance that sends the session token, refreshes it on a 401, and rejects with ApiError. */
export function useApiClient(): AxiosInstance {
  return useApiConnection().api;
}

export function useTokenManager(): TokenManager {
  return useApiConnection().tokenManager;
}
