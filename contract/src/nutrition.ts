import { z } from "zod";
import { localDateSchema } from "./dates";

export const FREE_NUTRITION_HISTORY_DAYS = 7;
export const PREMIUM_NUTRITION_HISTORY_DAYS = 90;

export const nutrientsSchema = z.object({
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

export const nutritionDaySchema = nutrientsSchema.extend({ date: localDateSchema });
export type NutritionDay = z.infer<typeof nutritionDaySchema>;

/** `days` has one entry for every date of the requested range, oldest first. */
export const nutritionSummarySchema = z.object({ days: z.array(nutritionDaySchema), total: nutrientsSchema });
export type NutritionSummary = z.infer<typeof nutritionSummarySchema>;

function sumNutrient(items: Nutrients[], key: keyof Nutrients): number {
  const sum = items.reduce((total, item) => total + item[key], 0);
  return Math.round(sum * 10) / 10;
}

export function sumNutrients(items: Nutrients[]): Nutrients {
  return {
    kcal: sumNutrient(items, "kcal"),
    proteinG: sumNutrient(items, "proteinG"),
    carbsG: sumNutrient(items, "carbsG"),
    fatG: sumNutrient(items, "fatG"),
  };
}
