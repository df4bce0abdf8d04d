import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PendingReviewNote, useStreakQuery } from "@/entities/day";
import { invalidateProgressQueries } from "@/shared/api";
import { IconButton, OfflineBanner, QueryFallback, Screen } from "@/shared/ui";
import { StreakCalendar } from "./StreakCalendar";
import { StreakSummary } from "./StreakSummary";

export function StreakScreen(): ReactElement {
  const { t } = useTranslation("streak");
  const queryClient = useQueryClient();
  const streakQuery = useStreakQuery();

  return (
    <Screen
      isTab
      title={t("title")}
      actions={
        <IconButton
          variant="filled"
          icon="stats-chart-outline"
          label={t("nutrition")}
          onPress={() => router.navigate("/nutrition")}
        />
      }
      onRefresh={() => invalidateProgressQueries(queryClient)}
    >
      {streakQuery.data ? (
        <>
          <OfflineBanner />
          <StreakSummary stats={streakQuery.data} />
          <PendingReviewNote />
          <StreakCalendar />
        </>
      ) : (
        <QueryFallback query={streakQuery} />
      )}
    </Screen>
  );
}
