import { sql } from "drizzle-orm";
import type { Transaction } from "../../shared/database";

/** Adds a graphile-worker job. If the clip has a waiting job of this task, updates it and keeps its queue position. */
export async function enqueueJob(
  transaction: Transaction,
  taskName: string,
  payload: { clipId: string },
): Promise<void> {
  const jobKey = `${taskName}:${payload.clipId}`;
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}, max_attempts := 3, job_key := ${jobKey}, job_key_mode := 'preserve_run_at'
    )
  `);
}
