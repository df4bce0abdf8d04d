import type { LocalDate } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDay } from "@/entities/day";
import { useSettingsQuery, useUserQuery } from "@/entities/user";
import { Banner } from "@/shared/ui";
import { hasSignedUpAfterLunch } from "../model/mealSchedule";

export function FirstDayNote({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation("today");
  const { data: user } = useUserQuery();
  const { data: settings } = useSettingsQuery();
  const { record } = useDay(date);

  if (!user || !settings || record?.state !== "open" || !hasSignedUpAfterLunch(user, record, settings)) return null;
  return <Banner icon="sparkles-outline" message={t("firstDay")} />;
}
