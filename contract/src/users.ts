import { z } from "zod";
import { timestampSchema } from "./dates";

export const userSchema = z.object({
  id: z.uuid(),
  authId: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  timeZone: z.string(),
  createdAt: timestampSchema,
  /** True once the user has saved settings. */
  onboarded: z.boolean(),
  premium: z.boolean(),
  premiumUntil: timestampSchema.nullable(),
  deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const DEFAULT_MEAL_TIMES = { breakfast: "08:00", lunch: "13:00", dinner: "19:00" };

const mealTimeSchema = z
  .string()
  .trim()
  .pipe(z.iso.time({ precision: -1 }));

export const settingsSchema = z.object({
  /** An IANA name. The server validates it, because zone data differs between runtimes. */
  timeZone: z
    .string()
    .trim()
    .max(64)
    .regex(/^[A-Za-z]/, "timeZone must be an IANA name, not an offset"),
  breakfast: mealTimeSchema,
  lunch: mealTimeSchema,
  dinner: mealTimeSchema,
  remindersOn: z.object({ breakfast: z.boolean(), lunch: z.boolean(), dinner: z.boolean() }),
});
export type Settings = z.infer<typeof settingsSchema>;
