import { plannedMealSchema } from "@triplate/contract";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import type { z } from "zod";

export const mealSlotParamsSchema = plannedMealSchema.pick({ date: true, slot: true });
export type MealSlotParams = z.infer<typeof mealSlotParamsSchema>;

/** Returns undefined when the route's `date` or `slot` is missing or malformed, as a deep link's can be. */
export function useMealSlotParams(): MealSlotParams | undefined {
  const { date, slot } = useLocalSearchParams();
  return useMemo(() => mealSlotParamsSchema.safeParse({ date, slot }).data, [date, slot]);
}
