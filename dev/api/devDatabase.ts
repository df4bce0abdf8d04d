import { ConfigError } from "../../api/src/shared/config";
import { getDatabaseError } from "../../api/src/shared/database";
import { createDatabase, DATABASE_URL, executeStatement } from "./postgres";

const UNKNOWN_DATABASE_SQL_STATE = "3D000";

function describeFailure(error: unknown): string {
  const { host, username } = new URL(DATABASE_URL);
  const databaseError = getDatabaseError(error);
  if (!databaseError) return `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL to a running server.`;

  const fix = process.env.DATABASE_URL
    ? "Set DATABASE_URL to a role that can log in and has CREATEDB."
    : `Set DATABASE_URL, or create the role as a superuser: psql postgres -c "CREATE ROLE ${username} LOGIN CREATEDB PASSWORD '${username}'"`;
  return `PostgreSQL at ${host} reported: ${databaseError.message}. ${fix}`;
}

/** Creates the database of DATABASE_URL unless it exists. A failure is a one-line ConfigError with the fix. */
export async function ensureDevDatabase(): Promise<void> {
  try {
    await executeStatement(DATABASE_URL, "select 1").catch(error => {
      if (getDatabaseError(error)?.code !== UNKNOWN_DATABASE_SQL_STATE) throw error;
      return createDatabase(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)));
    });
  } catch (error) {
    throw new ConfigError(describeFailure(error));
  }
}
