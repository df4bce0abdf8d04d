import { countDaysBetween, MEAL_SLOTS, type DateRange, type LocalDate } from "@triplate/contract";
import { and, eq } from "drizzle-orm";
import { acquireAdvisoryLock, type Transaction } from "../../shared/database";
import { dayRecords, streakSummaries, type StreakSummary } from "./models";

// At most three dates are open at once. They and the date before them can hold the ends of at most two ranges.
const RECENT_RANGE_COUNT = 2;

export function getLongestRangeLength(ranges: DateRange[]): number {
  return Math.max(0, ...ranges.map(({ from, to }) => countDaysBetween(from, to) + 1));
}

/** `heldDates` must be in ascending order. */
function summarizeHeldDates(heldDates: LocalDate[]): StreakSummary {
  const ranges: DateRange[] = [];
  for (const date of heldDates) {
    const lastRange = ranges.at(-1);
    if (lastRange && countDaysBetween(lastRange.to, date) === 1) lastRange.to = date;
    else ranges.push({ from: date, to: date });
  }
  return { longest: getLongestRangeLength(ranges), recentRanges: ranges.slice(-RECENT_RANGE_COUNT) };
}

export async function recalculateStreak(transaction: Transaction, userId: string): Promise<void> {
  // Without the lock, concurrent verdicts on one day's meals would each miss the other's update.
  await acquireAdvisoryLock(transaction, `streak:${userId}`);
  const heldDays = await transaction
    .select({ date: dayRecords.date })
    .from(dayRecords)
    .where(and(eq(dayRecords.userId, userId), eq(dayRecords.loggedCount, MEAL_SLOTS.length)))
    .orderBy(dayRecords.date);
  const summary = summarizeHeldDates(heldDays.map(day => day.date));
  await transaction
    .insert(streakSummaries)
    .values({ userId, ...summary })
    .onConflictDoUpdate({ target: streakSummaries.userId, set: summary });
}
