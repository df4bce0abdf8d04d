import { tokenPairSchema } from "@triplate/contract";
import { create, isAxiosError, type AxiosRequestConfig } from "axios";
import { useSessionStore } from "./session";

const REQUEST_TIMEOUT_MS = 30_000;

/** Sends no token. The API serves the console, so paths are relative to the same origin. */
export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.status === 401;
}

async function refreshSession(expiredSessionToken: string | undefined): Promise<void> {
  // The lock makes concurrent requests share one refresh.
  await navigator.locks.request("session-refresh", async () => {
    const { tokens } = useSessionStore.getState();
    if (!tokens || tokens.sessionToken !== expiredSessionToken) return;
    try {
      const response = await httpClient.post("/auth/refresh", { refreshToken: tokens.refreshToken });
      useSessionStore.setState({ tokens: tokenPairSchema.parse(response.data) });
    } catch (error) {
      if (isUnauthorized(error)) useSessionStore.setState({ tokens: null });
      throw error;
    }
  });
}

function getSessionToken(): string | undefined {
  return useSessionStore.getState().tokens?.sessionToken;
}

async function sendWithToken<Body>(config: AxiosRequestConfig, sessionToken: string | undefined): Promise<Body> {
  const response = await httpClient.request<Body>({ ...config, headers: { Authorization: `Bearer ${sessionToken}` } });
  return response.data;
}

/** Returns the response body. An expired session token is refreshed, and the request is sent once more. */
export async function sendAuthorizedRequest<Body = unknown>(config: AxiosRequestConfig): Promise<Body> {
  const sessionToken = getSessionToken();
  try {
    return await sendWithToken<Body>(config, sessionToken);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
    await refreshSession(sessionToken);
    return sendWithToken<Body>(config, getSessionToken());
  }
}

/** Clears the local session first, so that signing out works without a connection. */
export async function endSession(): Promise<void> {
  const { tokens } = useSessionStore.getState();
  useSessionStore.setState({ tokens: null });
  await httpClient.post("/auth/sign-out", { refreshToken: tokens?.refreshToken });
}
