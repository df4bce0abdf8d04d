import { eq } from "drizzle-orm";
import type { Queryable, Transaction } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import type { AuthenticatedUser } from "../auth";
import { lockMeal, type MealRow } from "../meals";
import { mealClips, type ClipRow } from "./models";

async function getPermittedClip(
  database: Queryable,
  clipId: string,
  isPermitted: (clip: ClipRow) => boolean,
): Promise<ClipRow> {
  const [clip] = await database.select().from(mealClips).where(eq(mealClips.id, clipId));
  if (!clip || !isPermitted(clip)) throw new ProblemError("not_found", `clip ${clipId} does not exist`);
  return clip;
}

export function getOwnClip(database: Queryable, userId: string, clipId: string): Promise<ClipRow> {
  return getPermittedClip(database, clipId, clip => clip.userId === userId);
}

export function getViewableClip(database: Queryable, user: AuthenticatedUser, clipId: string): Promise<ClipRow> {
  return getPermittedClip(
    database,
    clipId,
    clip => clip.userId === user.id || (user.isReviewer && clip.isSharedWithReviewers),
  );
}

export async function lockOwnMeal(transaction: Transaction, userId: string, mealId: string): Promise<MealRow> {
  const meal = await lockMeal(transaction, mealId);
  if (meal?.userId !== userId) throw new ProblemError("not_found", `meal ${mealId} does not exist`);
  return meal;
}
