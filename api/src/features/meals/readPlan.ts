import type { DateRange, PlannedMeal } from "@triplate/contract";
import { and, between, eq, sql } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { plannedMeals } from "./models";

type PlanReader = (userId: string, range: DateRange) => Promise<PlannedMeal[]>;

export function createPlanReader(database: Database): PlanReader {
  const { id, date, slot, dishId, status, latestClip, updatedAt } = plannedMeals;
  const query = database
    .select({ id, date, slot, dishId, status, latestClip, updatedAt })
    .from(plannedMeals)
    .where(
      and(
        eq(plannedMeals.userId, sql.placeholder("userId")),
        between(date, sql.placeholder("from"), sql.placeholder("to")),
      ),
    )
    .orderBy(date, slot)
    .prepare("plan");

  return async function readPlan(userId, range) {
    const meals = await query.execute({ userId, ...range });
    return meals.map(meal => ({ ...meal, userId, updatedAt: meal.updatedAt.toISOString() }));
  };
}
