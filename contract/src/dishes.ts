import { z } from "zod";
import { nutrientsSchema } from "./nutrition";

export const MEAL_SLOTS = ["breakfast", "lunch", "dinner"] as const;
export const mealSlotSchema = z.enum(MEAL_SLOTS);
export type MealSlot = z.infer<typeof mealSlotSchema>;

export const dishIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,64}$/, "dishId must be a slug of at most 64 characters");

export const dishSchema = nutrientsSchema.extend({
  id: dishIdSchema,
  name: z.string(),
  mealTypes: z.array(mealSlotSchema),
  /** An absolute URL that needs no token and changes with the picture's content. */
  photoUrl: z.string(),
  tags: z.array(z.string()),
  active: z.boolean(),
});
export type Dish = z.infer<typeof dishSchema>;
