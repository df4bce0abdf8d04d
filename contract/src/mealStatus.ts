import { z } from "zod";

export const MEAL_STATUSES = ["planned", "uploading", "checking", "done", "failed", "under_review"] as const;
export const mealStatusSchema = z.enum(MEAL_STATUSES);
export type MealStatus = z.infer<typeof mealStatusSchema>;

export type MealEvent =
  | "dish_changed"
  | "clip_submitted"
  | "upload_finished"
  | "check_passed"
  | "check_failed"
  | "review_requested"
  | "review_approved"
  | "review_rejected";

const STATUS_TRANSITIONS: Record<MealStatus, Partial<Record<MealEvent, MealStatus>>> = {
  planned: { dish_changed: "planned", clip_submitted: "uploading" },
  uploading: { upload_finished: "checking" },
  checking: { check_passed: "done", check_failed: "failed" },
  failed: { dish_changed: "planned", clip_submitted: "uploading", review_requested: "under_review" },
  under_review: { review_approved: "done", review_rejected: "failed" },
  done: {},
};

/** Returns undefined when `event` is not allowed in `status`. */
export function getNextStatus(status: MealStatus, event: MealEvent): MealStatus | undefined {
  return STATUS_TRANSITIONS[status][event];
}

export function canApplyEvent(status: MealStatus, event: MealEvent): boolean {
  return getNextStatus(status, event) !== undefined;
}
