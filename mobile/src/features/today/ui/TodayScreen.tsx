import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PendingReviewNote, useCalendar } from "@/entities/day";
import { RejectedEditsBanner, usePlan } from "@/entities/meal";
import { invalidateProgressQueries } from "@/shared/api";
import { formatLocalDate } from "@/shared/i18n";
import { IconButton, OfflineBanner, QueryFallback, Screen } from "@/shared/ui";
import { CurrentDay } from "./CurrentDay";
import { EarlierDay } from "./EarlierDay";
import { TimeZoneOffer } from "./TimeZoneOffer";

export function TodayScreen(): ReactElement {
  const { t } = useTranslation(["today", "common"]);
  const queryClient = useQueryClient();
  const { today, openDates } = useCalendar();
  const { meals, query } = usePlan();

  return (
    <Screen
      isTab
      title={t("common:tabs.today")}
      subtitle={formatLocalDate(today, "long")}
      onRefresh={() => invalidateProgressQueries(queryClient)}
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            variant="filled"
            label={t("nutrition")}
            onPress={() => router.navigate("/nutrition")}
          />
          <IconButton
            icon="settings-outline"
            variant="filled"
            label={t("settings")}
            onPress={() => router.navigate("/settings")}
          />
        </>
      }
    >
      {query.data ? (
        <>
          <OfflineBanner message={t("offline")} />
          <RejectedEditsBanner />
          <TimeZoneOffer />
          <PendingReviewNote />
          {openDates.map(date => {
            const Day = date === today ? CurrentDay : EarlierDay;
            return <Day key={date} date={date} meals={meals.filter(meal => meal.date === date)} />;
          })}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
