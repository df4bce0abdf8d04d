import closeWithGrace from "close-with-grace";
import type { CommonDependencies } from "../dependencies";
import { ConfigError } from "../shared/config";

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Prints a ConfigError without a stack trace, and exits with status 1. */
export async function runEntryPoint(startProcess: () => Promise<void>): Promise<void> {
  try {
    await startProcess();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** On a signal, an uncaught error or the parent's disconnect: awaits `stopServices`, closes the pool and exits. */
export function registerShutdownHandler(
  { database, logger }: CommonDependencies,
  stopServices: () => Promise<unknown>,
): void {
  let isStopping = false;
  const shutdown = closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    isStopping = true;
    logger[err ? "error" : "info"]({ err, signal }, "shutting down");
    await stopServices();
    await database.$client.end();
  });

  function handleDisconnect(): void {
    if (!isStopping) shutdown.close();
  }
  // `connected` is undefined without a parent channel, and false if the parent disconnected during startup.
  if (process.connected === false) handleDisconnect();
  else process.once("disconnect", handleDisconnect);
}
