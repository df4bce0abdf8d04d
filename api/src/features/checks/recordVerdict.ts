import { canApplyEvent, isPassingResult, type CheckResult, type LatestClip, type MealEvent } from "@triplate/contract";
import { eq } from "drizzle-orm";
import type { Transaction } from "../../shared/database";
import { pendingChecks, type ClipRow } from "../clips";
import { applyMealEvent, lockMeal } from "../meals";
import { mealChecks, type checkSource } from "./models";
import { notifyVerdictListeners } from "./verdictListener";

interface ClipVerdict {
  clip: Pick<ClipRow, "id" | "plannedMealId">;
  source: (typeof checkSource.enumValues)[number];
  result: CheckResult;
}

function getMealEvent({ source, result }: ClipVerdict): MealEvent {
  if (source === "auto") return isPassingResult(result) ? "check_passed" : "check_failed";
  return isPassingResult(result) ? "review_approved" : "review_rejected";
}

function addVerdictToSummary(latestClip: LatestClip, { source, result }: ClipVerdict): LatestClip {
  if (source === "auto") return { ...latestClip, check: result };
  return { ...latestClip, review: { state: isPassingResult(result) ? "approved" : "rejected", reason: result.reason } };
}

/**
 * Stores a verdict of the checker or a reviewer and applies it to the meal. Nothing else sets a meal to done.
 * Returns false, and changes nothing, if the meal no longer awaits this verdict.
 */
export async function recordVerdict(
  transaction: Transaction,
  verdict: ClipVerdict,
  currentTime: Date,
): Promise<boolean> {
  const { clip, source, result } = verdict;
  const event = getMealEvent(verdict);
  const meal = clip.plannedMealId ? await lockMeal(transaction, clip.plannedMealId) : undefined;
  if (meal?.latestClip?.id !== clip.id || !canApplyEvent(meal.status, event)) return false;

  await transaction.insert(mealChecks).values({ ...result, clipId: clip.id, source, createdAt: currentTime });
  await transaction.delete(pendingChecks).where(eq(pendingChecks.clipId, clip.id));
  const latestClip = addVerdictToSummary(meal.latestClip, verdict);
  await applyMealEvent(transaction, meal, event, { currentTime, latestClip });
  await notifyVerdictListeners(transaction, clip.id);
  return true;
}
