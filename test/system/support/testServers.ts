import type { ChildProcess } from "node:child_process";
import { once } from "node:events";
import { forkProcess, waitUntilHealthy } from "./serverProcess";

export async function startApiProcess(variables: Record<string, string>): Promise<ChildProcess> {
  const child = forkProcess("api/src/apiMain.ts", variables, ["--import", "tsx"]);
  await waitUntilHealthy(child, `http://${variables.HOST}:${variables.PORT}`);
  return child;
}

export async function startFakeWorkerProcess(variables: Record<string, string>): Promise<ChildProcess> {
  const child = forkProcess("test/system/support/fakeWorkerMain.ts", variables, ["--import", "tsx"]);
  await once(child, "message");
  return child;
}
