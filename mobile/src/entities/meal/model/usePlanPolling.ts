import type { PlannedMeal } from "@triplate/contract";
import { useProgressInvalidation } from "@/shared/api";
import { useCurrentPlanQuery } from "./planQueries";

const CHECK_POLL_INTERVAL_MS = 2000;
const REVIEW_POLL_INTERVAL_MS = 10_000;

function getPollInterval(meals: PlannedMeal[] = []): number | false {
  if (meals.some(meal => meal.status === "checking")) return CHECK_POLL_INTERVAL_MS;
  if (meals.some(meal => meal.status === "under_review")) return REVIEW_POLL_INTERVAL_MS;
  return false;
}

/** Changes exactly when a meal enters or leaves a status that day records count. */
function getProgressFingerprint(meals: PlannedMeal[]): string {
  return meals
    .filter(meal => meal.status === "done" || meal.status === "under_review")
    .map(meal => `${meal.id}:${meal.status}`)
    .sort()
    .join();
}

/** Polls while a verdict or review is outstanding, and refetches days, streak and nutrition when one arrives. */
export function usePlanPolling(): void {
  const { data: meals } = useCurrentPlanQuery({ refetchInterval: query => getPollInterval(query.state.data) });
  useProgressInvalidation(meals && getProgressFingerprint(meals));
}
