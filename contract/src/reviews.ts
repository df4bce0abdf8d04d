import { z } from "zod";
import { checkResultSchema } from "./checks";
import { countDaysBetween, timestampSchema, type LocalDate } from "./dates";
import { dishSchema } from "./dishes";

export const REVIEW_REQUEST_WINDOW_DAYS = 7;
export const MAX_REVIEW_REASON_LENGTH = 300;

export const REVIEW_STATES = ["open", "approved", "rejected"] as const;
export const reviewStateSchema = z.enum(REVIEW_STATES);

export const reviewCreationSchema = z.object({ plannedMealId: z.uuid(), clipId: z.uuid() });
export type ReviewCreation = z.infer<typeof reviewCreationSchema>;

export const reviewRequestSchema = reviewCreationSchema.extend({
  id: z.uuid(),
  state: reviewStateSchema,
  reason: z.string().nullable(),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

/** An element of GET /reviews. It holds no field that identifies the user. */
export const reviewQueueItemSchema = reviewRequestSchema.extend({
  dish: dishSchema.pick({ id: true, name: true, photoUrl: true }),
  check: checkResultSchema,
});
export type ReviewQueueItem = z.infer<typeof reviewQueueItemSchema>;

const reviewReasonSchema = z.string().trim().min(1).max(MAX_REVIEW_REASON_LENGTH);

export const reviewDecisionSchema = z.discriminatedUnion("state", [
  z.object({ state: z.literal("approved"), reason: reviewReasonSchema.optional() }),
  z.object({ state: z.literal("rejected"), reason: reviewReasonSchema }),
]);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export function isReviewWindowOpen(mealDate: LocalDate, today: LocalDate): boolean {
  return countDaysBetween(mealDate, today) <= REVIEW_REQUEST_WINDOW_DAYS;
}
