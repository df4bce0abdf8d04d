import { subHours } from "date-fns/subHours";
import { eq, lte } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import type { Logger } from "../../shared/logger";
import type { MediaStorage } from "../../shared/media";
import { mealClips } from "../clips";
import { plannedMeals } from "../meals";
import { users } from "../users";

/** Longer than any request or job that was running at the deletion, so none of them writes a file after the purge. */
const PURGE_DELAY_HOURS = 1;

interface PurgeDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  mediaStorage: MediaStorage;
}

/**
 * `deletionRequestedAt` invalidates every token. The meals and clips are deleted now, so that from here on
 * no upload is stored, no queued job finds its clip, and no reviewer can fetch one.
 */
export async function requestDeletion(database: Database, userId: string, currentTime: Date): Promise<void> {
  await database.transaction(async transaction => {
    await transaction.update(users).set({ deletionRequestedAt: currentTime }).where(eq(users.id, userId));
    // Meals first: this waits for the lock of an upload in flight, whose clip the next statement then deletes.
    await transaction.delete(plannedMeals).where(eq(plannedMeals.userId, userId));
    await transaction.delete(mealClips).where(eq(mealClips.userId, userId));
  });
}

/** Deletes the files and the remaining rows of each account whose deletion was requested PURGE_DELAY_HOURS ago. */
export async function purgeDeletedAccounts({
  database,
  clock,
  logger,
  mediaStorage,
}: PurgeDependencies): Promise<void> {
  const dueAccounts = await database
    .select({ userId: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, subHours(clock.getCurrentTime(), PURGE_DELAY_HOURS)));

  for (const { userId } of dueAccounts) {
    try {
      // The row is deleted last, so that the next run retries an interrupted purge.
      await mediaStorage.deleteDirectory(userId);
      await database.delete(users).where(eq(users.id, userId));
    } catch (error) {
      logger.error({ err: error, userId }, "account purge failed");
    }
  }
}
