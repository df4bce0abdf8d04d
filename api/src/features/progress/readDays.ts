import { getDayState, listDates, type DateRange, type DayRecord } from "@triplate/contract";
import { LRUCache } from "lru-cache";
import { prepareQuery, type Database } from "../../shared/database";
import { getDayWindow, getLocalDate } from "../meals";
import type { UserRow } from "../users";

type DaysReader = (user: UserRow, range: DateRange, currentTime: Date) => Promise<DayRecord[]>;
type DayCounts = Pick<DayRecord, "date" | "loggedCount" | "underReviewCount">;

const DAYS_QUERY = `
  select date::text, logged_count as "loggedCount", under_review_count as "underReviewCount"
  from day_records
  where user_id = $1 and date between $2 and $3
  order by day_records.date
`;

// toISOString is slow, and all users of a zone have the same window bounds.
const timestamps = new LRUCache<number, string>({ max: 10_000, memoMethod: timeMs => new Date(timeMs).toISOString() });

export function createDaysReader(database: Database): DaysReader {
  const queryDays = prepareQuery<DayCounts>(database, "days", DAYS_QUERY);

  return async function readDays(user, { from, to }, currentTime) {
    const rows = await queryDays(user.id, from, to);
    const rowsByDate = new Map(rows.map(row => [row.date, row]));

    // After a sign-up between midnight and 03:00 the previous date is still open. It is listed only if it has a meal.
    const signUpDate = getLocalDate(user, user.createdAt);
    const dates = [
      ...rows.map(row => row.date).filter(date => date < signUpDate),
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
        opensAt: timestamps.memo(opensAt.getTime()),
        closesAt: timestamps.memo(closesAt.getTime()),
      };
    });
  };
}
