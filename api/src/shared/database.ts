import { DrizzleQueryError, sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations as runJobQueueMigrations } from "graphile-worker";
import pg from "pg";
import type { Logger } from "./logger";
import { MIGRATIONS_DIRECTORY } from "./paths";

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
export type Queryable = Database | Transaction;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An "error" event without a listener terminates the process. The pool replaces the connection by itself.
  pool.on("connect", client => client.on("error", error => logger.warn({ err: error }, "database connection lost")));
  pool.on("error", () => logger.debug("idle database connection removed from the pool"));

  const casing = "snake_case";
  const database = drizzle({ client: pool, casing });
  // Drizzle does not release a pooled connection on which BEGIN fails, so lost connections would exhaust the pool.
  database.transaction = async (runStatements, transactionConfig) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing }).transaction(runStatements, transactionConfig);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Waits for an exclusive lock on `key`, which is released when the transaction ends. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Safe to call from several processes at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.transaction(async transaction => {
    await acquireAdvisoryLock(transaction, "migrations");
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runJobQueueMigrations({ pgPool: database.$client });
  });
}

/** Returns the PostgreSQL error behind a failed query, with its SQLSTATE `code` and `constraint`. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** A prepared statement without drizzle's result mapping, for the most frequent reads. */
export function prepareQuery<Row extends pg.QueryResultRow>(
  database: Database,
  name: string,
  text: string,
): (...values: unknown[]) => Promise<Row[]> {
  return async (...values) => (await database.$client.query<Row>({ name, text, values })).rows;
}
