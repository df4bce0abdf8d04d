import type { TokenPair } from "@triplate/contract";

export interface TokenStorage {
  /** Resolves to null when no tokens are stored, and rejects when the storage is unavailable. */
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  deleteTokens(): Promise<void>;
}
