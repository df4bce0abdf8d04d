import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatLocalDate } from "@/shared/i18n";
import { Banner } from "@/shared/ui";
import { canReviewHoldDay } from "../model/calendar";
import { useCalendar } from "../model/dayQueries";

/** One banner for each recent day that an open review could still make held. */
export function PendingReviewNote(): ReactElement[] {
  const { t } = useTranslation();
  const { days } = useCalendar();
  return days
    .filter(canReviewHoldDay)
    .map(({ date }) => (
      <Banner key={date} icon="eye-outline" message={t("pendingReview", { date: formatLocalDate(date, "long") })} />
    ));
}
