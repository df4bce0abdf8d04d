import {
  addDaysToDate,
  getDayState,
  MEAL_SLOTS,
  type DayRecord,
  type LocalDate,
  type StreakStats,
} from "@triplate/contract";
import { formatISO } from "date-fns/formatISO";

export interface Calendar {
  /** The date in the account's time zone. */
  today: LocalDate;
  /** The dates whose meals can be logged now, oldest first. The last is `today`. */
  openDates: LocalDate[];
  days: DayRecord[];
}

/** A cached record's state is outdated once its deadline passes, so it is derived again from the clock. */
export function deriveDayStates(days: DayRecord[], currentTime: Date): DayRecord[] {
  return days.map(day => ({ ...day, state: getDayState(day.loggedCount, new Date(day.closesAt), currentTime) }));
}

/** Uses the server's `opensAt` and `closesAt`, or the device's date when no record in `days` covers `currentTime`. */
export function buildCalendar(days: DayRecord[], currentTime: Date): Calendar {
  const openDates = days
    .filter(day => new Date(day.opensAt) <= currentTime && currentTime < new Date(day.closesAt))
    .map(day => day.date)
    .sort();
  const today = openDates.at(-1) ?? formatISO(currentTime, { representation: "date" });
  return { today, openDates: openDates.length > 0 ? openDates : [today], days: deriveDayStates(days, currentTime) };
}

/** Sets a cached streak to 0 once the day after `lastHeldDate` has closed. */
export function expireStreak(streak: StreakStats, openDates: LocalDate[]): StreakStats {
  const { lastHeldDate } = streak;
  const isActive = lastHeldDate !== null && openDates.some(date => date <= addDaysToDate(lastHeldDate, 1));
  return isActive ? streak : { ...streak, current: 0 };
}

export function canReviewHoldDay({ loggedCount, underReviewCount }: DayRecord): boolean {
  return underReviewCount > 0 && loggedCount + underReviewCount === MEAL_SLOTS.length;
}
