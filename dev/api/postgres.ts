import pg from "pg";

export const DATABASE_URL = process.env.DATABASE_URL || "postgres://triplate:triplate@localhost:5432/triplate";

/** The URL of another database on the server of DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseName: string): Promise<void> {
  return executeStatement(getDatabaseUrl("postgres"), `create database ${pg.escapeIdentifier(databaseName)}`);
}
