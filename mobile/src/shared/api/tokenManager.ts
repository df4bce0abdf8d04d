import { tokenPairSchema, type TokenPair } from "@triplate/contract";
import type { AxiosInstance } from "axios";
import type { TokenStorage } from "../token-storage";
import { ApiError, hasProblemCode } from "./apiError";

/** Holds the session's tokens in memory, backed by the secure storage. */
export class TokenManager {
  /** Increments at each sign-in and sign-out, so that work started in an earlier session can be discarded. */
  sessionVersion = 0;
  /** Undefined until the storage has been read. */
  private tokens: TokenPair | null | undefined;
  private pendingRefresh: Promise<void> | undefined;

  constructor(
    private readonly publicApi: AxiosInstance,
    private readonly storage: TokenStorage,
    private readonly onSessionExpired: () => void,
  ) {}

  async startSession(tokens: TokenPair): Promise<void> {
    await this.storage.writeTokens(tokens);
    this.replaceSession(tokens);
  }

  /** Ends the session on this device at once. Revocation on the server is best effort, so sign-out works offline. */
  async endSession(): Promise<void> {
    const loadedTokens = this.tokens;
    this.replaceSession(null);
    const tokens = loadedTokens ?? (await this.storage.readTokens().catch(() => null));
    await Promise.allSettled([
      this.storage.deleteTokens(),
      tokens && this.publicApi.post("/auth/sign-out", { refreshToken: tokens.refreshToken }),
    ]);
  }

  async getTokens(): Promise<TokenPair> {
    if (this.tokens === undefined) await this.loadTokens();
    if (this.tokens) return this.tokens;
    // A backup restored on another phone has the account's data but not its tokens.
    this.onSessionExpired();
    throw new ApiError("No session tokens are stored");
  }

  /** Concurrent callers share one request, and a caller whose token was already replaced causes none. */
  async refreshTokens(rejectedSessionToken: string): Promise<void> {
    const { sessionToken, refreshToken } = await this.getTokens();
    if (sessionToken !== rejectedSessionToken) return;
    this.pendingRefresh ??= this.requestTokens(refreshToken).finally(() => {
      this.pendingRefresh = undefined;
    });
    await this.pendingRefresh;
  }

  private replaceSession(tokens: TokenPair | null): void {
    this.sessionVersion += 1;
    this.tokens = tokens;
  }

  private async loadTokens(): Promise<void> {
    try {
      const storedTokens = await this.storage.readTokens();
      if (this.tokens === undefined) this.tokens = storedTokens;
    } catch (error) {
      // The keychain is unavailable while the phone is locked. The error is retryable and the session remains.
      throw new ApiError(`Reading the token storage failed: ${String(error)}`);
    }
  }

  private async requestTokens(refreshToken: string): Promise<void> {
    const { sessionVersion } = this;
    try {
      const response = await this.publicApi.post("/auth/refresh", { refreshToken });
      if (sessionVersion !== this.sessionVersion) return;
      this.tokens = tokenPairSchema.parse(response.data);
      // A failed write is tolerated: the stored refresh token stays valid until its successor is used.
      await this.storage.writeTokens(this.tokens).catch(console.warn);
    } catch (error) {
      if (sessionVersion === this.sessionVersion && hasProblemCode(error, "invalid_refresh_token")) {
        this.replaceSession(null);
        this.onSessionExpired();
      }
      throw error;
    }
  }
}
