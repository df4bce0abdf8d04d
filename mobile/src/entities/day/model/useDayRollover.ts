import { useProgressInvalidation } from "@/shared/api";
import { useCalendar } from "./dayQueries";

/** Refetches progress when a date opens or closes while the app is running. */
export function useDayRollover(): void {
  useProgressInvalidation(useCalendar().openDates.join());
}
