import { createHash } from "node:crypto";
import { and, eq } from "drizzle-orm";
import type { Clock } from "../../shared/clock";
import type { Database, Transaction } from "../../shared/database";
import type { MediaStorage } from "../../shared/media";
import { ProblemError } from "../../shared/problem";
import { applyMealEvent, getDayWindow, type MealRow } from "../meals";
import type { UserRow } from "../users";
import { enqueueCheck } from "./checkQueue";
import { assertVideoUnused } from "./duplicateVideo";
import { assertWithinLoggingWindow } from "./loggingWindow";
import { getVideoKey } from "./mediaKeys";
import { mealClips, type ClipRow } from "./models";
import { lockOwnMeal } from "./ownership";
import { prepareVideo } from "./prepareVideo";
import type { ClipUpload } from "./readUpload";

export interface ClipDependencies {
  database: Database;
  clock: Clock;
  mediaStorage: MediaStorage;
}

type NewClip = typeof mealClips.$inferInsert;
type UploadIdentity = Pick<NewClip, "id" | "contentHash" | "capturedAt">;

/** Finds the clip of an earlier, identical request: by its id or, if the client sent none, by file and capture time. */
async function findExistingClip(
  transaction: Transaction,
  meal: MealRow,
  { id, contentHash, capturedAt }: UploadIdentity,
): Promise<ClipRow | undefined> {
  const identityCondition = id
    ? eq(mealClips.id, id)
    : and(
        eq(mealClips.dishId, meal.dishId),
        eq(mealClips.contentHash, contentHash),
        eq(mealClips.capturedAt, capturedAt),
      );
  const [clip] = await transaction
    .select()
    .from(mealClips)
    .where(and(eq(mealClips.plannedMealId, meal.id), identityCondition));
  return clip;
}

async function insertClip(transaction: Transaction, values: NewClip): Promise<ClipRow> {
  const [clip] = await transaction.insert(mealClips).values(values).onConflictDoNothing().returning();
  if (!clip) throw new ProblemError("id_conflict", `clipId ${values.id} belongs to another meal`);
  return clip;
}

/** Stores an upload and enqueues its check, in one transaction. A repeated request returns the existing clip. */
export function createClip(
  { database, clock, mediaStorage }: ClipDependencies,
  user: UserRow,
  upload: ClipUpload,
  uploadStartedAt: Date,
): Promise<ClipRow> {
  const identity: UploadIdentity = {
    id: upload.clipId,
    contentHash: createHash("sha256").update(upload.file).digest("hex"),
    capturedAt: new Date(upload.capturedAt),
  };

  return database.transaction(async transaction => {
    const meal = await lockOwnMeal(transaction, user.id, upload.plannedMealId);
    const existingClip = await findExistingClip(transaction, meal, identity);
    if (existingClip) return existingClip;

    const currentTime = clock.getCurrentTime();
    const uploadingMeal = await applyMealEvent(transaction, meal, "clip_submitted", { currentTime });
    assertWithinLoggingWindow(getDayWindow(user, meal.date), { capturedAt: identity.capturedAt, uploadStartedAt });
    const { video, durationMs } = await prepareVideo(upload.file);

    const clip = await insertClip(transaction, {
      ...identity,
      userId: user.id,
      plannedMealId: meal.id,
      dishId: meal.dishId,
      durationMs,
      uploadedAt: currentTime,
    });
    await assertVideoUnused(transaction, clip);
    const latestClip = { id: clip.id, check: null, review: null };
    await applyMealEvent(transaction, uploadingMeal, "upload_finished", { currentTime, latestClip });
    await enqueueCheck(transaction, clip.id);
    // Saved last, because a rollback does not remove the file.
    await mediaStorage.saveFile(getVideoKey(clip), video);
    return clip;
  });
}
