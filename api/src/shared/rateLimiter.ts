import { createHash } from "node:crypto";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "./database";
import { rateLimits } from "./models";
import { ProblemError } from "./problem";

export interface RateLimiter {
  /** Throws `rate_limited` once `key` exceeds the limit. */
  consumePoint(key: string): Promise<void>;
  resetPoints(key: string): Promise<void>;
}

interface RateLimit {
  name: string;
  limit: number;
  windowSeconds: number;
}

// Keys are e-mail addresses, client addresses and user ids, so the table stores digests.
function hashKey(key: string): string {
  return createHash("sha256").update(key).digest("base64url");
}

/** Counts in PostgreSQL, so that all API processes share the limit. */
export function createRateLimiter(database: Database, { name, limit, windowSeconds }: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });
  return {
    async consumePoint(key) {
      try {
        await limiter.consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ProblemError("rate_limited", `${name} is limited to ${limit} requests per ${windowSeconds} s`, {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        });
      }
    },
    async resetPoints(key) {
      await limiter.delete(hashKey(key));
    },
  };
}
