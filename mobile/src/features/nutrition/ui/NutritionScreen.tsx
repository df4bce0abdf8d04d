import { FREE_NUTRITION_HISTORY_DAYS, PREMIUM_NUTRITION_HISTORY_DAYS } from "@triplate/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCalendar } from "@/entities/day";
import { usePremiumStatus } from "@/entities/user";
import { EmptyState, ListRow, ListSection, OfflineBanner, QueryFallback, Screen, Text } from "@/shared/ui";
import { useNutritionQuery } from "../model/useNutritionQuery";
import { HistoryRow } from "./HistoryRow";
import { WeekSummary } from "./WeekSummary";

export function NutritionScreen(): ReactElement {
  const { t } = useTranslation("nutrition");
  const { today } = useCalendar();
  const { isPremium } = usePremiumStatus();
  const dayCount = isPremium ? PREMIUM_NUTRITION_HISTORY_DAYS : FREE_NUTRITION_HISTORY_DAYS;
  const query = useNutritionQuery(today, dayCount);
  const loggedDays = query.data?.filter(day => day.kcal > 0).reverse() ?? [];

  return (
    <Screen title={t("title")} navigation="back" onRefresh={query.refetch}>
      {query.data ? <OfflineBanner /> : <QueryFallback query={query} />}
      {query.data && loggedDays.length === 0 && (
        <EmptyState
          icon="nutrition-outline"
          title={t("empty.title")}
          message={t("empty.message", { dayCount })}
          action={{ label: t("empty.action"), onPress: () => router.dismissTo("/") }}
        />
      )}
      {query.data && loggedDays.length > 0 && (
        <>
          <WeekSummary days={query.data} />
          <Text variant="caption" color="muted" align="center">
            {t("servingNote")}
          </Text>
          <ListSection title={t("historyTitle")}>
            {loggedDays.map(day => (
              <HistoryRow key={day.date} day={day} isToday={day.date === today} />
            ))}
          </ListSection>
        </>
      )}
      {query.data && !isPremium && (
        <ListSection>
          <ListRow
            icon="star-outline"
            title={t("upgrade.title", { dayCount: PREMIUM_NUTRITION_HISTORY_DAYS })}
            subtitle={t("upgrade.subtitle", { dayCount })}
            onPress={() => router.navigate("/paywall?source=nutrition")}
          />
        </ListSection>
      )}
    </Screen>
  );
}
