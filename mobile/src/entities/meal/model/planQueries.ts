import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { plannedMealSchema, type DateRange, type LocalDate, type MealSlot, type PlannedMeal } from "@triplate/contract";
import type { AxiosInstance } from "axios";
import { useMemo } from "react";
import { getCurrentDateRange, useApiClient } from "@/shared/api";
import { useServices } from "@/shared/services";
import { applyPlanEdit, findMeal, type Meal } from "./meal";
import { CURRENT_PLAN_QUERY_KEY } from "./planCache";
import { usePlanEditStore } from "./planEditStore";

type PlanQueryOptions = Pick<UseQueryOptions<PlannedMeal[]>, "enabled" | "refetchInterval">;

interface Plan {
  /** The server's meals with the pending local edits applied. */
  meals: Meal[];
  query: UseQueryResult<PlannedMeal[]>;
}

export async function fetchPlan(api: AxiosInstance, range: DateRange): Promise<PlannedMeal[]> {
  return plannedMealSchema.array().parse((await api.get("/plan", { params: range })).data);
}

export function useCurrentPlanQuery(options?: PlanQueryOptions): UseQueryResult<PlannedMeal[]> {
  const api = useApiClient();
  const { clock } = useServices();
  return useQuery({
    queryKey: CURRENT_PLAN_QUERY_KEY,
    queryFn: () => fetchPlan(api, getCurrentDateRange(clock)),
    ...options,
  });
}

export function usePlanRangeQuery(range: DateRange, options?: PlanQueryOptions): UseQueryResult<PlannedMeal[]> {
  const api = useApiClient();
  return useQuery({ queryKey: ["plan", range], queryFn: () => fetchPlan(api, range), ...options });
}

export function usePlan(): Plan {
  const query = useCurrentPlanQuery();
  const pendingEdits = usePlanEditStore(state => state.pendingEdits);
  const meals = useMemo(() => pendingEdits.reduce<Meal[]>(applyPlanEdit, query.data ?? []), [pendingEdits, query.data]);
  return { meals, query };
}

/** A date before the current range is fetched separately. */
export function useMeal(date: LocalDate, slot: MealSlot): Meal | undefined {
  const { clock } = useServices();
  const { meals } = usePlan();
  const isHistorical = date < getCurrentDateRange(clock).from;
  const { data: historicalMeals = [] } = usePlanRangeQuery({ from: date, to: date }, { enabled: isHistorical });
  return findMeal(isHistorical ? historicalMeals : meals, { date, slot });
}
