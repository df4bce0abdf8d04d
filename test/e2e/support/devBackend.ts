import { on } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { create as createHttpClient } from "axios";
import { execa } from "execa";
import getPort from "get-port";
import { createTestDatabase } from "../../support/testDatabase";

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;

/** Runs the dev entry point (API, worker with the real classifier, SMTP inbox) on a new database and free ports. */
export async function startDevBackend(environment: Record<string, string> = {}) {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "triplate-data-"));
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    DATABASE_URL: database.url,
    DEV_DATA_DIR: dataDirectory,
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_PORT: String(await getPort()),
    INBOX_PORT: String(await getPort()),
    ...environment,
  };
  const subprocess = execa({ env, reject: false, stderr: "inherit" })`node --import tsx dev/api/main.ts`;
  const output = createInterface(subprocess.stdout);

  async function waitForOutputLine(prefix: string) {
    for await (const [line] of on(output, "line", { close: ["close"] })) {
      if (line.startsWith(prefix)) return String(line).slice(prefix.length);
    }
    throw new Error(`dev/api/main.ts exited before it printed a line that starts with "${prefix}"`);
  }

  await waitForOutputLine("Test logins");
  const client = createHttpClient({ baseURL: url });
  return {
    url,
    databaseUrl: database.url,
    client,
    /** Call before the code is requested. */
    waitForSignInCode: (email: string) => waitForOutputLine(`Sign-in code for ${email}: `),
    setNextVerdict: (verdict: string) => client.put("/dev/next-verdict", { verdict }),
    advanceClock: (advanceMs: number) => client.post("/dev/clock", { advanceMs }),
    async stopBackend() {
      subprocess.kill();
      await subprocess;
      await database.dropDatabase();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
