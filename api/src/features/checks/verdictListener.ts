import { EventEmitter } from "node:events";
import { sql } from "drizzle-orm";
import type { PoolClient } from "pg";
import type { Database, Transaction } from "../../shared/database";

const VERDICT_CHANNEL = "verdict_recorded";

export interface VerdictListener {
  /** Opens the LISTEN connection unless it is open. Calls must not overlap. */
  ensureConnection(): Promise<void>;
  /** Resolves when any process records a verdict for the clip, or after `timeoutMs`. */
  waitForVerdict(clipId: string, timeoutMs: number): Promise<void>;
  closeConnection(): void;
}

/** PostgreSQL delivers the notification when the transaction commits. */
export async function notifyVerdictListeners(transaction: Transaction, clipId: string): Promise<void> {
  await transaction.execute(sql`select pg_notify(${VERDICT_CHANNEL}, ${clipId})`);
}

export function createVerdictListener(database: Database): VerdictListener {
  const verdictEvents = new EventEmitter().setMaxListeners(0);
  let connection: PoolClient | undefined;

  function closeConnection(): void {
    connection?.off("error", closeConnection);
    // `true` destroys the connection, so that the pool does not reuse one that is still listening.
    connection?.release(true);
    connection = undefined;
  }

  async function ensureConnection(): Promise<void> {
    if (connection) return;
    connection = await database.$client.connect();
    connection.on("error", closeConnection);
    connection.on("notification", ({ payload: clipId = "" }) => verdictEvents.emit(clipId));
    await connection.query(`listen ${VERDICT_CHANNEL}`);
  }

  function waitForVerdict(clipId: string, timeoutMs: number): Promise<void> {
    return new Promise(resolve => {
      const timeout = setTimeout(stopWaiting, timeoutMs);
      verdictEvents.on(clipId, stopWaiting);

      function stopWaiting(): void {
        clearTimeout(timeout);
        verdictEvents.off(clipId, stopWaiting);
        resolve();
      }
    });
  }

  return { ensureConnection, waitForVerdict, closeConnection };
}
