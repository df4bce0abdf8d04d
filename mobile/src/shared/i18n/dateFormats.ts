import type { LocalDate } from "@triplate/contract";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { getCalendars } from "expo-localization";

const DATE_PATTERNS = {
  long: "EEEE, MMMM d",
  medium: "EEE, MMM d",
  monthDay: "MMM d",
  weekday: "EEEE",
  weekdayShort: "EEE",
};

// No time zone changed its offset on this date, so every wall-clock time exists on it.
const MEAL_TIME_REFERENCE_DATE = "2024-01-15";

/** parseISO reads `date` in the device's zone, so the label is the same in every zone. */
export function formatLocalDate(date: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}

/** Formats `time` in the device's zone and hour cycle. */
export function formatTime(time: Date): string {
  return format(time, is24HourClock() ? "HH:mm" : "h:mm a");
}

/** Returns a Date whose wall-clock time on this device is `mealTime` (HH:mm). */
export function parseMealTime(mealTime: string): Date {
  return parseISO(`${MEAL_TIME_REFERENCE_DATE}T${mealTime}`);
}

export function formatMealTime(mealTime: string): string {
  return formatTime(parseMealTime(mealTime));
}
