import { and, eq, lt, sql, type SQL } from "drizzle-orm";
import type { Database, Transaction } from "../../shared/database";
import { enqueueJob } from "./enqueueJob";
import { pendingChecks } from "./models";

// graphile-worker keeps the job of a killed worker locked for four hours, so checks have a short lease of their own.
export const CHECK_LEASE_MS = 10_000;
export const CHECK_CLIP_TASK = "check_clip";

/** `attemptCount` is the number of attempts before this job. It lets only one of several duplicate jobs run. */
export interface CheckJob {
  clipId: string;
  attemptCount: number;
}

function getLeaseExpiry(leaseMs: number): SQL {
  return sql`clock_timestamp() + ${leaseMs} * interval '1 millisecond'`;
}

export async function enqueueCheck(transaction: Transaction, clipId: string): Promise<void> {
  await transaction.insert(pendingChecks).values({ clipId, leaseExpiresAt: getLeaseExpiry(CHECK_LEASE_MS) });
  const job: CheckJob = { clipId, attemptCount: 0 };
  await enqueueJob(transaction, CHECK_CLIP_TASK, job);
}

/** Starts an attempt. Returns false if the clip has a verdict or a duplicate of `job` has started. */
export async function claimCheck(database: Database, { clipId, attemptCount }: CheckJob): Promise<boolean> {
  const { rowCount } = await database
    .update(pendingChecks)
    .set({ attemptCount: attemptCount + 1, leaseExpiresAt: getLeaseExpiry(CHECK_LEASE_MS) })
    .where(and(eq(pendingChecks.clipId, clipId), eq(pendingChecks.attemptCount, attemptCount)));
  return rowCount === 1;
}

export async function setCheckLease(database: Database, clipId: string, leaseMs: number): Promise<void> {
  await database
    .update(pendingChecks)
    .set({ leaseExpiresAt: getLeaseExpiry(leaseMs) })
    .where(eq(pendingChecks.clipId, clipId));
}

export async function requeueExpiredChecks(database: Database): Promise<void> {
  await database.transaction(async transaction => {
    const jobs: CheckJob[] = await transaction
      .update(pendingChecks)
      .set({ leaseExpiresAt: getLeaseExpiry(CHECK_LEASE_MS) })
      .where(lt(pendingChecks.leaseExpiresAt, sql`now()`))
      .returning({ clipId: pendingChecks.clipId, attemptCount: pendingChecks.attemptCount });
    for (const job of jobs) await enqueueJob(transaction, CHECK_CLIP_TASK, job);
  });
}
