import { z } from "zod";
import { localDateSchema } from "./dates";

export const streakStatsSchema = z.object({
  userId: z.uuid(),
  current: z.int(),
  longest: z.int(),
  lastHeldDate: localDateSchema.nullable(),
});
export type StreakStats = z.infer<typeof streakStatsSchema>;
