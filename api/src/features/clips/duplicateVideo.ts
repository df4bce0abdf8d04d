import { and, eq, inArray, ne, sql } from "drizzle-orm";
import { acquireAdvisoryLock, type Transaction } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { plannedMeals } from "../meals";
import { mealClips, type ClipRow } from "./models";

/**
 * Throws `duplicate_video` if the clip's file completed another meal of its user, or awaits a verdict for one.
 * Without the second condition, concurrent requests could complete several meals with one file.
 */
export async function assertVideoUnused(transaction: Transaction, clip: ClipRow): Promise<void> {
  await acquireAdvisoryLock(transaction, `video:${clip.userId}:${clip.contentHash}`);
  const [otherMeal] = await transaction
    .select({ id: plannedMeals.id, status: plannedMeals.status })
    .from(mealClips)
    .innerJoin(plannedMeals, eq(plannedMeals.id, mealClips.plannedMealId))
    .where(
      and(
        eq(mealClips.userId, clip.userId),
        eq(mealClips.contentHash, clip.contentHash),
        eq(mealClips.id, sql`(${plannedMeals.latestClip} ->> 'id')::uuid`),
        ne(mealClips.id, clip.id),
        inArray(plannedMeals.status, ["checking", "under_review", "done"]),
      ),
    );
  if (otherMeal) {
    throw new ProblemError(
      "duplicate_video",
      `file is used by meal ${otherMeal.id}, whose status is ${otherMeal.status}`,
    );
  }
}
