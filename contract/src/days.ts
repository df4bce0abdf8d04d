import { z } from "zod";
import { localDateSchema, timestampSchema } from "./dates";
import { MEAL_SLOTS } from "./dishes";

export const dayStateSchema = z.enum(["open", "held", "missed"]);
export type DayState = z.infer<typeof dayStateSchema>;

/** GET /days omits dates before sign-up. Future dates are `open`, so the app can cache their deadlines. */
export const dayRecordSchema = z.object({
  userId: z.uuid(),
  date: localDateSchema,
  loggedCount: z.int().min(0).max(MEAL_SLOTS.length),
  underReviewCount: z.int().min(0).max(MEAL_SLOTS.length),
  state: dayStateSchema,
  opensAt: timestampSchema,
  closesAt: timestampSchema,
});
export type DayRecord = z.infer<typeof dayRecordSchema>;

export function getDayState(loggedCount: number, closesAt: Date, currentTime: Date): DayState {
  if (loggedCount === MEAL_SLOTS.length) return "held";
  return currentTime < closesAt ? "open" : "missed";
}
