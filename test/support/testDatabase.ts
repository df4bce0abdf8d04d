import { randomBytes } from "node:crypto";
import { createDatabase, executeStatement, getDatabaseUrl } from "../../dev/api/postgres";

export interface TestDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

// WITH (FORCE) would fail while an autovacuum worker is connected, because the role may not terminate it.
async function dropDatabase(databaseName: string): Promise<void> {
  const maintenanceUrl = getDatabaseUrl("postgres");
  await executeStatement(
    maintenanceUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${databaseName}' and usename = current_user`,
  );
  await executeStatement(maintenanceUrl, `drop database ${databaseName}`);
}

/** Creates an empty database with a unique name on the server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `triplate_test_${randomBytes(6).toString("hex")}`;
  await createDatabase(databaseName);
  return { url: getDatabaseUrl(databaseName), dropDatabase: () => dropDatabase(databaseName) };
}
