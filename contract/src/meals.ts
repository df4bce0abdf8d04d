import { z } from "zod";
import { checkResultSchema } from "./checks";
import { localDateSchema, timestampSchema } from "./dates";
import { dishIdSchema, mealSlotSchema } from "./dishes";
import { mealStatusSchema } from "./mealStatus";
import type { ProblemCode } from "./problems";
import { reviewStateSchema } from "./reviews";

export const PLAN_DAY_COUNT = 7;
const MAX_PLAN_EDIT_COUNT = 100;

/** The most recent clip of the meal's current dish, with its automated verdict and its review. */
export const latestClipSchema = z.object({
  id: z.uuid(),
  check: checkResultSchema.nullable(),
  review: z.object({ state: reviewStateSchema, reason: z.string().nullable() }).nullable(),
});
export type LatestClip = z.infer<typeof latestClipSchema>;

export const plannedMealSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  date: localDateSchema,
  slot: mealSlotSchema,
  dishId: dishIdSchema,
  status: mealStatusSchema,
  updatedAt: timestampSchema,
  latestClip: latestClipSchema.nullable(),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

export const planEditSchema = z.object({
  /** Used only when the slot is empty; an existing meal keeps its id. */
  id: z.uuid().optional(),
  date: localDateSchema,
  slot: mealSlotSchema,
  /** Null clears the slot. */
  dishId: dishIdSchema.nullable(),
});
export type PlanEdit = z.infer<typeof planEditSchema>;

export const planEditsSchema = z.array(planEditSchema).max(MAX_PLAN_EDIT_COUNT);

/** An element of `rejectedEdits` in a problem from PUT /plan. The edits that it does not list were applied. */
export interface RejectedPlanEdit extends Pick<PlanEdit, "date" | "slot"> {
  code: ProblemCode;
  detail: string;
}
