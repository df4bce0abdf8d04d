import { addDaysToDate, type DateRange, type LocalDate } from "@triplate/contract";

const MAX_DAYS_IN_MONTH = 31;

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, "YYYY-MM".length)}-01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  const from = getMonthStart(date);
  const nextMonthStart = getMonthStart(addDaysToDate(from, MAX_DAYS_IN_MONTH));
  return { from, to: addDaysToDate(nextMonthStart, -1) };
}
