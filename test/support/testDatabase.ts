import { randomBytes } from "node:crypto";
import { createDatabase, dropDatabase, getDatabaseUrl } from "../../dev/api/postgres";

export interface TestDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

/** Creates an empty database with a unique name on the server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `triplate_test_${randomBytes(6).toString("hex")}`;
  await createDatabase(databaseName);
  return { url: getDatabaseUrl(databaseName), dropDatabase: () => dropDatabase(databaseName) };
}
