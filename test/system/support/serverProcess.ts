import assert from "node:assert/strict";
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

export function forkProcess(
  entryPath: string,
  variables: Record<string, string>,
  execArgv: string[] = [],
): ChildProcess {
  return fork(entryPath, { execArgv, env: { PATH: process.env.PATH, ...variables } });
}

export function isProcessRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function killProcess(child: ChildProcess): Promise<void> {
  if (!isProcessRunning(child)) return;
  child.kill("SIGKILL");
  await once(child, "exit");
}

export async function waitUntilHealthy(child: ChildProcess, baseUrl: string): Promise<void> {
  while (!(await fetch(`${baseUrl}/health`).catch(() => undefined))?.ok) {
    assert(isProcessRunning(child), `API process exited with code ${child.exitCode}`);
    await setTimeout(100);
  }
}
