import { Logger as JobLogger, parseCronItems, run, type CronItem, type Runner, type TaskList } from "graphile-worker";
import type { Database } from "./database";
import type { Logger } from "./logger";

// graphile-worker's messages quote error messages, which can hold SQL parameters, so only the error is logged.
function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(({ taskIdentifier }) => (level, _message, metadata) => {
    if (level === "error") logger.error({ err: metadata?.error, taskIdentifier }, "job queue error");
  });
}

/** Starts a graphile-worker runner that executes one job of `taskList` at a time. */
export function startJobRunner(
  { database, logger }: { database: Database; logger: Logger },
  taskList: TaskList,
  cronItems: CronItem[] = [],
): Promise<Runner> {
  return run({
    pgPool: database.$client,
    logger: createJobLogger(logger),
    taskList,
    parsedCronItems: parseCronItems(cronItems),
    concurrency: 1,
    noHandleSignals: true,
    // Only batched job updates are retried. Otherwise a lost connection causes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
