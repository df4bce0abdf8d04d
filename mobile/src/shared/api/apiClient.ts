import {
  create,
  HttpStatusCode,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import type { TokenStorage } from "../token-storage";
import { ApiError, createApiError } from "./apiError";
import { TokenManager } from "./tokenManager";

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  api: AxiosInstance;
  tokenManager: TokenManager;
}

interface AuthorizedRequestConfig extends InternalAxiosRequestConfig {
  sessionVersion?: number;
  sessionToken?: string;
  isRetry?: boolean;
}

function throwApiError(error: unknown): never {
  throw isAxiosError(error) ? createApiError(error) : error;
}

export function createApiConnection(
  baseUrl: string,
  tokenStorage: TokenStorage,
  onSessionExpired: () => void,
): ApiConnection {
  // No default Content-Type: axios would serialize a FormData body as JSON.
  const defaults = { baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS };
  const publicApi = create(defaults);
  publicApi.interceptors.response.use(undefined, throwApiError);
  const tokenManager = new TokenManager(publicApi, tokenStorage, onSessionExpired);
  const api = create(defaults);

  // Keeps one account's request from being resent, or its response from being used, in another account's session.
  function assertCurrentSession({ sessionVersion, url }: AuthorizedRequestConfig): void {
    if (sessionVersion !== undefined && sessionVersion !== tokenManager.sessionVersion) {
      throw new ApiError(`The session ended during the request to ${url}`);
    }
  }

  async function authorizeRequest(config: AuthorizedRequestConfig): Promise<AuthorizedRequestConfig> {
    if (config.url?.startsWith("/auth/")) return config;
    config.sessionVersion ??= tokenManager.sessionVersion;
    const { sessionToken } = await tokenManager.getTokens();
    assertCurrentSession(config);
    config.sessionToken = sessionToken;
    config.headers.setAuthorization(`Bearer ${sessionToken}`);
    return config;
  }

  function verifyResponse(response: AxiosResponse): AxiosResponse {
    assertCurrentSession(response.config);
    return response;
  }

  async function retryUnauthorizedRequest(error: unknown): Promise<AxiosResponse> {
    if (!isAxiosError(error) || !error.response) throwApiError(error);
    const config: AuthorizedRequestConfig = error.response.config;
    assertCurrentSession(config);
    const isUnauthorized = error.response.status === HttpStatusCode.Unauthorized;
    if (!isUnauthorized || !config.sessionToken || config.isRetry) throwApiError(error);
    await tokenManager.refreshTokens(config.sessionToken);
    config.isRetry = true;
    return api.request(config);
  }

  api.interceptors.request.use(authorizeRequest);
  api.interceptors.response.use(verifyResponse, retryUnauthorizedRequest);
  return { api, tokenManager };
}
