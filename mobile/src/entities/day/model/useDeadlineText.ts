import type { LocalDate } from "@triplate/contract";
import { formatTime } from "@/shared/i18n";
import { useDay } from "./dayQueries";

/** The time at which `date` closes, in the device's zone. Undefined until the date's record is loaded. */
export function useDeadlineText(date: LocalDate): string | undefined {
  const { record } = useDay(date);
  return record && formatTime(new Date(record.closesAt));
}
