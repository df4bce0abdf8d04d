import type { Logger } from "./logger";

interface PeriodicTask {
  /** Resolves once the current run, if any, has finished. */
  stopTask(): Promise<void>;
}

/** Calls `runTask` every `intervalMs`. Runs never overlap, and a failed run is logged. */
export function startPeriodicTask(
  logger: Logger,
  taskName: string,
  intervalMs: number,
  runTask: () => Promise<void>,
): PeriodicTask {
  let currentRun: Promise<void> | undefined;
  const interval = setInterval(() => {
    currentRun ??= runTask()
      .catch((error: unknown) => logger.error({ err: error }, `${taskName} failed`))
      .finally(() => (currentRun = undefined));
  }, intervalMs);

  return {
    async stopTask() {
      clearInterval(interval);
      await currentRun;
    },
  };
}
