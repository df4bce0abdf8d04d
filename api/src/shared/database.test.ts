import { sql } from "drizzle-orm";
import type pg from "pg";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { createTestDatabase } from "../../../test/support/testDatabase";
import { connectDatabase, migrateDatabase } from "./database";
import { createLogger } from "./logger";

const TERMINATE_OWN_CONNECTION = "select pg_terminate_backend(pg_backend_pid())";

const testDatabase = await createTestDatabase();
afterAll(testDatabase.dropDatabase);

function createPool() {
  const database = connectDatabase(testDatabase.url, createLogger("silent"));
  onTestFinished(() => database.$client.end());
  return database;
}

describe("migrateDatabase", () => {
  it("succeeds for three concurrent callers", async () => {
    await expect(Promise.all([createPool(), createPool(), createPool()].map(migrateDatabase))).resolves.toHaveLength(3);
  });
});

describe("connectDatabase", () => {
  it("replaces a terminated idle connection", async () => {
    const database = createPool();
    const { rows } = await database.execute(sql`select pg_backend_pid() as pid`);

    await createPool().execute(sql`select pg_terminate_backend(${rows[0]!.pid})`);
    await vi.waitUntil(() => database.$client.totalCount === 0, 30_000);

    expect((await database.execute(sql`select 1`)).rowCount).toBe(1);
  });

  it("releases a connection that is terminated during a transaction", async () => {
    const database = createPool();

    await expect(database.transaction(transaction => transaction.execute(TERMINATE_OWN_CONNECTION))).rejects.toThrow();

    expect(database.$client.totalCount).toBe(0);
  });

  it("releases a connection on which BEGIN fails", async () => {
    const database = createPool();
    database.$client.once("acquire", (client: pg.PoolClient) => client.query(TERMINATE_OWN_CONNECTION, vi.fn()));

    await expect(database.transaction(vi.fn())).rejects.toThrow("begin");

    expect(database.$client.totalCount).toBe(0);
  });
});
