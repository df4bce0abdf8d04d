import { subtle, type webcrypto } from "node:crypto";
import type { TokenPair } from "@triplate/contract";
import { addHours } from "date-fns/addHours";
import { getUnixTime } from "date-fns/getUnixTime";
import { errors, jwtVerify, SignJWT, type JWTPayload } from "jose";
import { LRUCache } from "lru-cache";
import type { Clock } from "../../shared/clock";

const SESSION_TOKEN_LIFETIME_HOURS = 1;
const ALGORITHM = "HS256";
const MAX_CACHED_TOKEN_COUNT = 20_000;

type TokenType = "session" | "refresh";
export type TokenClaims = { sessionId: string; generation: number };

export interface TokenSigner {
  signTokenPair(claims: TokenClaims): Promise<TokenPair>;
  /** Returns undefined for a token that is malformed, forged, expired or of another type. */
  verifyToken(token: string, type: TokenType): Promise<TokenClaims | undefined>;
}

function buildToken(claims: TokenClaims, type: TokenType): SignJWT {
  return new SignJWT(claims).setProtectedHeader({ alg: ALGORITHM }).setAudience(type);
}

export function importSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  return subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]);
}

export async function createTokenSigner(secret: string, clock: Clock): Promise<TokenSigner> {
  const key = await importSigningKey(secret);
  // A client sends the same token with every request, so its signature is verified once.
  const verifiedPayloads = new LRUCache<string, TokenClaims & JWTPayload>({ max: MAX_CACHED_TOKEN_COUNT });

  async function verifySignature(token: string, currentDate: Date): Promise<(TokenClaims & JWTPayload) | undefined> {
    try {
      const { payload } = await jwtVerify<TokenClaims>(token, key, { algorithms: [ALGORITHM], currentDate });
      verifiedPayloads.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    async signTokenPair(claims) {
      const expiresAt = addHours(clock.getCurrentTime(), SESSION_TOKEN_LIFETIME_HOURS);
      return {
        sessionToken: await buildToken(claims, "session").setExpirationTime(expiresAt).sign(key),
        // The session row holds the refresh token's expiry.
        refreshToken: await buildToken(claims, "refresh").sign(key),
      };
    },
    async verifyToken(token, type) {
      const currentTime = clock.getCurrentTime();
      const payload = verifiedPayloads.get(token) ?? (await verifySignature(token, currentTime));
      return payload?.aud === type && (payload.exp ?? Infinity) > getUnixTime(currentTime) ? payload : undefined;
    },
  };
}
