import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { fileURLToPath } from "node:url";
import type { Logger } from "../shared/logger";

const RESTART_DELAY_MS = 1000;

export interface WorkerSupervisor {
  /** Resolves once the worker has finished its running jobs and exited. */
  stopWorkerProcess(): Promise<void>;
}

/** Runs the `workerMain` module beside `entryPointUrl` as a child process, and restarts it whenever it exits. */
export function superviseWorkerProcess(entryPointUrl: string, logger: Logger): WorkerSupervisor {
  const workerPath = fileURLToPath(new URL(`workerMain${path.extname(entryPointUrl)}`, entryPointUrl));
  let worker: ChildProcess | undefined;
  let restartTimer: NodeJS.Timeout | undefined;

  function forkWorker(): void {
    worker = fork(workerPath).once("exit", scheduleRestart);
    logger.info({ workerPid: worker.pid }, "worker process started");
  }

  function scheduleRestart(exitCode: number | null, signal: NodeJS.Signals | null): void {
    logger.error({ exitCode, signal }, "worker process exited and will be restarted");
    worker = undefined;
    restartTimer = setTimeout(forkWorker, RESTART_DELAY_MS);
  }

  forkWorker();
  return {
    async stopWorkerProcess() {
      clearTimeout(restartTimer);
      if (!worker) return;
      worker.off("exit", scheduleRestart);
      // Not a signal: Ctrl-C has already sent the worker one, and a second would abort its graceful shutdown.
      if (worker.connected) worker.disconnect();
      await once(worker, "exit");
    },
  };
}
