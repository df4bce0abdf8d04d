import { subtle } from "node:crypto";
import type { TokenPair } from "@triplate/contract";
import { addHours } from "date-fns/addHours";
import { errors, jwtVerify, SignJWT } from "jose";
import type { Clock } from "../../shared/clock";

const SESSION_TOKEN_LIFETIME_HOURS = 1;
const ALGORITHM = "HS256";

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

export async function createTokenSigner(secret: string, clock: Clock): Promise<TokenSigner> {
  const key = await subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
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
      try {
        const options = { algorithms: [ALGORITHM], audience: type, currentDate: clock.getCurrentTime() };
        return (await jwtVerify<TokenClaims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
