import type { QueryClient } from "@tanstack/react-query";
import type { PlannedMeal } from "@triplate/contract";

/** The key holds no dates, so the cached plan is still found offline on a later day. */
export const CURRENT_PLAN_QUERY_KEY = ["plan", "current"];

export function updateCachedPlan(queryClient: QueryClient, updateMeals: (meals: PlannedMeal[]) => PlannedMeal[]): void {
  const filters = { queryKey: CURRENT_PLAN_QUERY_KEY };
  queryClient.setQueryData<PlannedMeal[]>(CURRENT_PLAN_QUERY_KEY, (meals = []) => updateMeals(meals));
  // A fetch that began before this update would overwrite it with older data, so it is restarted.
  if (queryClient.isFetching(filters) > 0) void queryClient.refetchQueries(filters);
}

export function updateCachedMeal(queryClient: QueryClient, mealId: string, changes: Partial<PlannedMeal>): void {
  updateCachedPlan(queryClient, meals => meals.map(meal => (meal.id === mealId ? { ...meal, ...changes } : meal)));
}
