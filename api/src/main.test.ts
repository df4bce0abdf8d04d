import { once } from "node:events";
import { Agent, request } from "node:http";
import path from "node:path";
import { execaNode } from "execa";
import getPort from "get-port";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { createTestEnvironment } from "../../test/support/testEnvironment";

const STARTUP_TIMEOUT_MS = 120_000;

const environment = await createTestEnvironment();
afterAll(environment.destroyEnvironment);

function spawnServer(variables = {}) {
  const env = { ...environment.variables, LOG_LEVEL: "info", ...variables };
  return execaNode(path.join(import.meta.dirname, "main.ts"), { nodeOptions: ["--import", "tsx"], env, reject: false });
}

async function startServer() {
  const server = spawnServer();
  onTestFinished(async () => {
    server.kill();
    await server;
  });
  let output = "";
  server.stdout.on("data", chunk => (output += chunk));

  const waitForLog = (pattern: RegExp, index = 0) =>
    vi.waitUntil(() => [...output.matchAll(pattern)][index], STARTUP_TIMEOUT_MS);
  const getWorkerPid = async (index: number) => Number((await waitForLog(/"workerPid":(\d+)/g, index))[1]);
  await getWorkerPid(0);
  return { server, waitForLog, getWorkerPid };
}

describe("the production entry point", { timeout: 2 * STARTUP_TIMEOUT_MS }, () => {
  it("exits with status 1 and names a missing variable", async () => {
    expect(await spawnServer({ SMTP_URL: "" })).toMatchObject({ exitCode: 1, stderr: "SMTP_URL is required" });
  });

  it("names DATABASE_URL when the connection is refused", async () => {
    const { stderr } = await spawnServer({ DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/triplate` });

    expect(stderr).toMatch(/^DATABASE_URL is unusable: .*ECONNREFUSED.*$/);
  });

  it("restarts a killed worker process", async () => {
    const { getWorkerPid } = await startServer();

    process.kill(await getWorkerPid(0), "SIGKILL");

    expect(await getWorkerPid(1)).not.toBe(await getWorkerPid(0));
  });

  it("completes an in-flight request after SIGTERM, then exits with status 0", async () => {
    const { server, waitForLog } = await startServer();
    const headers = { "content-type": "application/json", expect: "100-continue" };
    const pendingRequest = request(`${environment.variables.PUBLIC_URL}/auth/email`, {
      method: "POST",
      headers,
      agent: new Agent({ keepAlive: true }),
    });
    await once(pendingRequest, "continue");

    process.kill(server.pid!, "SIGTERM");
    await waitForLog(/shutting down/g);
    const [response] = await once(pendingRequest.end(JSON.stringify({ email: "ann@example.com" })), "response");

    expect(response.resume().statusCode).toBe(202);
    expect(await server).toMatchObject({ exitCode: 0 });
  });
});
