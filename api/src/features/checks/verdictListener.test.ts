import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createTestDatabase } from "../../../../test/support";
import { connectDatabase } from "../../shared/database";
import { createLogger } from "../../shared/logger";
import { createVerdictListener, notifyVerdictListeners } from "./verdictListener";

// Longer than the test timeout, so that only a notification can end the wait.
const WAIT_TIMEOUT_MS = 600_000;

const testDatabase = await createTestDatabase();
const database = connectDatabase(testDatabase.url, createLogger("silent"));
const listener = createVerdictListener(database);
beforeEach(listener.ensureConnection);
afterEach(listener.closeConnection);
afterAll(async () => {
  await database.$client.end();
  await testDatabase.dropDatabase();
});

async function notifyAndWait() {
  const clipId = randomUUID();
  const notification = listener.waitForVerdict(clipId, WAIT_TIMEOUT_MS);
  await database.transaction(transaction => notifyVerdictListeners(transaction, clipId));
  return notification;
}

describe("verdict listener", () => {
  it("resolves on a notification", async () => {
    await expect(notifyAndWait()).resolves.toBeUndefined();
  });

  it("reconnects after its connection is terminated", async () => {
    await database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'
    `);
    await vi.waitUntil(() => database.$client.totalCount === database.$client.idleCount, 30_000);

    await listener.ensureConnection();

    await expect(notifyAndWait()).resolves.toBeUndefined();
  });
});
