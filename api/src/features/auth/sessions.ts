import { randomUUID } from "node:crypto";
import type { TokenPair } from "@triplate/contract";
import { addDays } from "date-fns/addDays";
import { and, eq, gt, isNull, lte } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import type { Database, Transaction } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { users } from "../users";
import { sessions } from "./models";
import type { TokenClaims, TokenSigner } from "./tokens";

const SESSION_IDLE_TIMEOUT_DAYS = 180;

export interface SessionDependencies {
  database: Database;
  clock: Clock;
  tokenSigner: TokenSigner;
}

export async function createSession(
  { database, clock, tokenSigner }: SessionDependencies,
  userId: string,
): Promise<TokenPair> {
  const currentTime = clock.getCurrentTime();
  await database.delete(sessions).where(lte(sessions.expiresAt, currentTime));

  const session = {
    id: randomUUID(),
    userId,
    generation: 0,
    expiresAt: addDays(currentTime, SESSION_IDLE_TIMEOUT_DAYS),
  };
  await database.insert(sessions).values(session);
  return tokenSigner.signTokenPair({ sessionId: session.id, generation: session.generation });
}

/**
 * A refresh token always yields the same successor, so a request whose response was lost can be retried.
 * Once that successor has been used, the token can only be a stolen copy, and it revokes the session.
 */
async function rotateRefreshToken(
  transaction: Transaction,
  { sessionId, generation }: TokenClaims,
  currentTime: Date,
): Promise<TokenClaims | undefined> {
  const hasSessionId = eq(sessions.id, sessionId);
  const [session] = await transaction
    .select({ generation: sessions.generation })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(hasSessionId, gt(sessions.expiresAt, currentTime), isNull(users.deletionRequestedAt)))
    .for("update", { of: sessions });
  if (!session) return undefined;

  const nextGeneration = generation + 1;
  if (nextGeneration < session.generation) {
    await transaction.delete(sessions).where(hasSessionId);
    return undefined;
  }
  await transaction
    .update(sessions)
    .set({ generation: nextGeneration, expiresAt: addDays(currentTime, SESSION_IDLE_TIMEOUT_DAYS) })
    .where(hasSessionId);
  return { sessionId, generation: nextGeneration };
}

export async function refreshSession(
  { database, clock, tokenSigner }: SessionDependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = await tokenSigner.verifyToken(refreshToken, "refresh");
  const nextClaims =
    claims &&
    (await database.transaction(transaction => rotateRefreshToken(transaction, claims, clock.getCurrentTime())));
  if (!nextClaims) throw new ProblemError("invalid_refresh_token", "refreshToken is invalid, expired or revoked");
  return tokenSigner.signTokenPair(nextClaims);
}

/** Does nothing for an invalid token, so that signing out is idempotent. */
export async function revokeSession(
  { database, tokenSigner }: SessionDependencies,
  refreshToken: string,
): Promise<void> {
  const claims = await tokenSigner.verifyToken(refreshToken, "refresh");
  if (claims) await database.delete(sessions).where(eq(sessions.id, claims.sessionId));
}
