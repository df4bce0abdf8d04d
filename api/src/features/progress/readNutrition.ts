import {
  addDaysToDate,
  FREE_NUTRITION_HISTORY_DAYS,
  isPremiumActive,
  listDates,
  PREMIUM_NUTRITION_HISTORY_DAYS,
  sumNutrients,
  type DateRange,
  type LocalDate,
  type Nutrients,
  type NutritionSummary,
} from "@triplate/contract";
import { and, between, eq, sql } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { getLocalDate, plannedMeals } from "../meals";
import type { UserRow } from "../users";

type NutritionReader = (user: UserRow, range: DateRange, currentTime: Date) => Promise<NutritionSummary>;

function assertWithinHistoryLimit(user: UserRow, from: LocalDate, currentTime: Date): void {
  const dayCount = isPremiumActive(user.premiumUntil, currentTime)
    ? PREMIUM_NUTRITION_HISTORY_DAYS
    : FREE_NUTRITION_HISTORY_DAYS;
  const firstDate = addDaysToDate(getLocalDate(user, currentTime), 1 - dayCount);
  if (from < firstDate) {
    throw new ProblemError(
      "history_limit_exceeded",
      `from must be ${firstDate} or later with ${dayCount} days of history, got ${from}`,
    );
  }
}

export function createNutritionReader(database: Database): NutritionReader {
  const query = database
    .select({ date: plannedMeals.date, snapshots: sql<Nutrients[]>`json_agg(${plannedMeals.nutrients})` })
    .from(plannedMeals)
    .where(
      and(
        eq(plannedMeals.userId, sql.placeholder("userId")),
        between(plannedMeals.date, sql.placeholder("from"), sql.placeholder("to")),
        eq(plannedMeals.status, "done"),
      ),
    )
    .groupBy(plannedMeals.date)
    .prepare("nutrition");

  return async function readNutrition(user, range, currentTime) {
    assertWithinHistoryLimit(user, range.from, currentTime);
    const rows = await query.execute({ userId: user.id, ...range });
    const snapshotsByDate = new Map(rows.map(row => [row.date, row.snapshots]));
    const days = listDates(range).map(date => ({ date, ...sumNutrients(snapshotsByDate.get(date) ?? []) }));
    return { days, total: sumNutrients(days) };
  };
}
