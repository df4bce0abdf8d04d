import { getDayState, listDates, type DateRange, type DayRecord } from "@triplate/contract";
import { and, between, eq, sql } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { dayRecords, getDayWindow, getLocalDate } from "../meals";
import type { UserRow } from "../users";

type DaysReader = (user: UserRow, range: DateRange, currentTime: Date) => Promise<DayRecord[]>;

export function createDaysReader(database: Database): DaysReader {
  const query = database
    .select({
      date: dayRecords.date,
      loggedCount: dayRecords.loggedCount,
      underReviewCount: dayRecords.underReviewCount,
    })
    .from(dayRecords)
    .where(
      and(
        eq(dayRecords.userId, sql.placeholder("userId")),
        between(dayRecords.date, sql.placeholder("from"), sql.placeholder("to")),
      ),
    )
    .orderBy(dayRecords.date)
    .prepare("days");

  return async function readDays(user, { from, to }, currentTime) {
    const rows = await query.execute({ userId: user.id, from, to });
    const rowsByDate = new Map(rows.map(row => [row.date, row]));

    // After a sign-up between midnight and 03:00 the previous date is still open. It is listed only if it has a meal.
    const signUpDate = getLocalDate(user, user.createdAt);
    const dates = [
      ...[...rowsByDate.keys()].filter(date => date < signUpDate),
      ...listDates({ from: from > signUpDate ? from : signUpDate, to }),
    ];

    return dates.map(date => {
      const { loggedCount = 0, underReviewCount = 0 } = rowsByDate.get(date) ?? {};
      const { opensAt, closesAt } = getDayWindow(user, date);
      return {
        userId: user.id,
        date,
        loggedCount,
        underReviewCount,
        state: getDayState(loggedCount, closesAt, currentTime),
        opensAt: opensAt.toISOString(),
        closesAt: closesAt.toISOString(),
      };
    });
  };
}
