import { countDaysBetween, type LocalDate } from "@triplate/contract";
import { useTranslation } from "react-i18next";
import { formatLocalDate } from "@/shared/i18n";
import { useCalendar } from "./dayQueries";

/** Yesterday, Today or Tomorrow, and otherwise the weekday. */
export function useDayName(date: LocalDate): string {
  const { t } = useTranslation();
  const dayOffset = countDaysBetween(useCalendar().today, date);
  if (dayOffset === -1) return t("relativeDays.yesterday");
  if (dayOffset === 0) return t("relativeDays.today");
  if (dayOffset === 1) return t("relativeDays.tomorrow");
  return formatLocalDate(date, "weekday");
}
