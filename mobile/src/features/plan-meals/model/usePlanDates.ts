import { addDaysToDate, listDates, PLAN_DAY_COUNT, type LocalDate } from "@triplate/contract";
import { useCalendar } from "@/entities/day";

/** The editable dates: every open date, then the rest of the week that starts today. */
export function usePlanDates(): LocalDate[] {
  const { today, openDates } = useCalendar();
  return [...openDates, ...listDates({ from: addDaysToDate(today, 1), to: addDaysToDate(today, PLAN_DAY_COUNT - 1) })];
}
