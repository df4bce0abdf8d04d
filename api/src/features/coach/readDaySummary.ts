import { tz } from "@date-fns/tz";
import { addDaysToDate, MEAL_SLOTS, type MealSlot } from "@triplate/contract";
import { parse } from "date-fns";
import { and, between, eq } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { dishes } from "../dishes";
import { getLocalDate, plannedMeals } from "../meals";
import { createDaysReader, createStreakReader } from "../progress";
import type { UserRow } from "../users";
import type { DaySummary } from "./coach";

type DaySummaryReader = (user: UserRow, currentTime: Date) => Promise<DaySummary>;

function getClosestSlot(user: UserRow, currentTime: Date): MealSlot {
  function getDistanceMs(slot: MealSlot): number {
    const mealTime = parse(user.mealTimes[slot], "HH:mm", currentTime, { in: tz(user.timeZone) });
    return Math.abs(mealTime.getTime() - currentTime.getTime());
  }
  return MEAL_SLOTS.reduce((closest, slot) => (getDistanceMs(slot) < getDistanceMs(closest) ? slot : closest));
}

export function createDaySummaryReader(database: Database): DaySummaryReader {
  const readDays = createDaysReader(database);
  const readStreak = createStreakReader(database);

  return async (user, currentTime) => {
    const today = getLocalDate(user, currentTime);
    const yesterday = addDaysToDate(today, -1);
    const [meals, [yesterdayRecord], streak] = await Promise.all([
      database
        .select({
          date: plannedMeals.date,
          slot: plannedMeals.slot,
          status: plannedMeals.status,
          dishName: dishes.name,
        })
        .from(plannedMeals)
        .innerJoin(dishes, eq(dishes.id, plannedMeals.dishId))
        .where(and(eq(plannedMeals.userId, user.id), between(plannedMeals.date, yesterday, today)))
        .orderBy(plannedMeals.slot),
      readDays(user, { from: yesterday, to: yesterday }, currentTime),
      readStreak(user, currentTime),
    ]);

    return {
      meals: meals.filter(meal => meal.date === today),
      currentSlot: getClosestSlot(user, currentTime),
      yesterday: yesterdayRecord
        ? { state: yesterdayRecord.state, meals: meals.filter(meal => meal.date === yesterday) }
        : null,
      currentStreak: streak.current,
      longestStreak: streak.longest,
    };
  };
}
