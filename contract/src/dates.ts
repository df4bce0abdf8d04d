import { z } from "zod";

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** A calendar date as YYYY-MM-DD. Lexicographic order equals chronological order. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

export const timestampSchema = z.iso.datetime({ offset: true });

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(range => range.from <= range.to, "from must not be later than to");
export type DateRange = z.infer<typeof dateRangeSchema>;

// Several times faster than toISOString, which matters to the server's range reads.
export function formatUtcDate(time: Date): LocalDate {
  const month = time.getUTCMonth() + 1;
  const day = time.getUTCDate();
  return `${time.getUTCFullYear()}-${month < 10 ? "0" : ""}${month}-${day < 10 ? "0" : ""}${day}`;
}

// Date.parse reads a date-only string as UTC, so this arithmetic is independent of the runtime's time zone.
export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * MS_PER_DAY));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** Lists every date of the range, both bounds included. */
export function listDates({ from, to }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  const lastTimeMs = Date.parse(to);
  for (let timeMs = Date.parse(from); timeMs <= lastTimeMs; timeMs += MS_PER_DAY) {
    dates.push(formatUtcDate(new Date(timeMs)));
  }
  return dates;
}
