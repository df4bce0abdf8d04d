import { canApplyEvent, isReviewWindowOpen, REVIEW_REQUEST_WINDOW_DAYS, type ReviewCreation } from "@triplate/contract";
import { eq } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { assertVideoUnused, getOwnClip, lockOwnMeal, shareClipWithReviewers } from "../clips";
import { applyMealEvent, getLocalDate } from "../meals";
import type { UserRow } from "../users";
import { reviewRequests, type ReviewRow } from "./models";

export function createReviewRequest(
  database: Database,
  user: UserRow,
  { plannedMealId, clipId }: ReviewCreation,
  currentTime: Date,
): Promise<ReviewRow> {
  return database.transaction(async transaction => {
    const meal = await lockOwnMeal(transaction, user.id, plannedMealId);
    const clip = await getOwnClip(transaction, user.id, clipId);
    if (meal.status === "under_review") {
      throw new ProblemError("review_already_open", `meal ${meal.id} already has an open review`);
    }
    const reviewCount = await transaction.$count(reviewRequests, eq(reviewRequests.clipId, clip.id));
    if (reviewCount > 0) throw new ProblemError("clip_already_reviewed", `clip ${clip.id} already has a review`);
    if (meal.latestClip?.id !== clip.id || !canApplyEvent(meal.status, "review_requested")) {
      throw new ProblemError("clip_not_reviewable", `clip ${clip.id} must be the latest clip of a failed meal`);
    }
    if (!isReviewWindowOpen(meal.date, getLocalDate(user, currentTime))) {
      throw new ProblemError(
        "review_window_closed",
        `meal date must be at most ${REVIEW_REQUEST_WINDOW_DAYS} days ago, got ${meal.date}`,
      );
    }
    await assertVideoUnused(transaction, clip);

    await shareClipWithReviewers(transaction, clip.id);
    await applyMealEvent(transaction, meal, "review_requested", {
      currentTime,
      latestClip: { ...meal.latestClip, review: { state: "open", reason: null } },
    });
    const [review] = await transaction
      .insert(reviewRequests)
      .values({ plannedMealId, clipId, createdAt: currentTime })
      .returning();
    return review!;
  });
}
