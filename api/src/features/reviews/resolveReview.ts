import assert from "node:assert";
import type { CheckResult, ReviewDecision } from "@triplate/contract";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { recordVerdict } from "../checks";
import { mealClips } from "../clips";
import { reviewRequests, type ReviewRow } from "./models";

const DEFAULT_APPROVAL_REASON = "A reviewer confirmed your dish.";

interface ReviewResolution {
  reviewId: string;
  reviewerId: string;
  decision: ReviewDecision;
}

function convertToCheckResult({ state, reason = DEFAULT_APPROVAL_REASON }: ReviewDecision): CheckResult {
  return {
    verdict: state === "approved" ? "match" : "no_match",
    confidence: 1,
    reason,
    reasonCode: "reviewer_decision",
  };
}

export function resolveReview(
  database: Database,
  { reviewId, reviewerId, decision }: ReviewResolution,
  currentTime: Date,
): Promise<ReviewRow> {
  return database.transaction(async transaction => {
    const [clip] = await transaction
      .select({ id: mealClips.id, plannedMealId: mealClips.plannedMealId, userId: mealClips.userId })
      .from(reviewRequests)
      .innerJoin(mealClips, eq(mealClips.id, reviewRequests.clipId))
      .where(eq(reviewRequests.id, reviewId));
    if (!clip) throw new ProblemError("not_found", `review ${reviewId} does not exist`);
    if (clip.userId === reviewerId) {
      throw new ProblemError("self_review_forbidden", `review ${reviewId} is of the reviewer's own meal`);
    }

    // Of concurrent decisions, only the first finds the state still open.
    const [review] = await transaction
      .update(reviewRequests)
      .set({ ...decision, resolvedAt: currentTime })
      .where(and(eq(reviewRequests.id, reviewId), eq(reviewRequests.state, "open")))
      .returning();
    if (!review) throw new ProblemError("review_already_resolved", `review ${reviewId} is already resolved`);

    const result = convertToCheckResult(decision);
    const isRecorded = await recordVerdict(transaction, { clip, source: "reviewer", result }, currentTime);
    assert(isRecorded, `meal ${clip.plannedMealId} has an open review but is not under_review`);
    return review;
  });
}
