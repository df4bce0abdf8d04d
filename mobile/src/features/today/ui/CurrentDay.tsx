import { MEAL_SLOTS, type LocalDate } from "@triplate/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Meal } from "@/entities/meal";
import { EmptyState } from "@/shared/ui";
import { DaySummary } from "./DaySummary";
import { FirstDayNote } from "./FirstDayNote";
import { MealList } from "./MealList";

export function CurrentDay({ date, meals }: { date: LocalDate; meals: Meal[] }): ReactElement {
  const { t } = useTranslation("today");
  return (
    <>
      <DaySummary meals={meals} />
      <FirstDayNote date={date} />
      {meals.length > 0 ? (
        <MealList date={date} slots={MEAL_SLOTS} meals={meals} />
      ) : (
        <EmptyState
          icon="restaurant-outline"
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: () => router.navigate("/plan") }}
        />
      )}
    </>
  );
}
