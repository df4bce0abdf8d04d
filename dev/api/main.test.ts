import { tmpdir } from "node:os";
import { mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { execaNode } from "execa";
import getPort from "get-port";
import { expect, it, onTestFinished } from "vitest";

it("prints one line with the fix when PostgreSQL is unreachable", { timeout: 120_000 }, async () => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "triplate-dev-"));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const host = `127.0.0.1:${await getPort()}`;

  const result = await execaNode(path.join(import.meta.dirname, "main.ts"), {
    nodeOptions: ["--import", "tsx"],
    env: { DATABASE_URL: `postgres://triplate:password@${host}/triplate`, DEV_DATA_DIR: dataDirectory },
    reject: false,
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to a running server.`,
  });
});
