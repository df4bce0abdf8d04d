import { MEAL_SLOTS, type DayRecord } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlanRangeQuery } from "@/entities/meal";
import { formatLocalDate } from "@/shared/i18n";
import { spacing } from "@/shared/theme";
import { BottomSheet, QueryFallback, Text } from "@/shared/ui";
import { DayMealRow } from "./DayMealRow";
import { DayStateChip } from "./DayStateChip";

interface DaySheetProps {
  record: DayRecord;
  isVisible: boolean;
  onClose: () => void;
}

export function DaySheet({ record, isVisible, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation("streak");
  const planQuery = usePlanRangeQuery({ from: record.date, to: record.date });
  const meals = planQuery.data;

  return (
    <BottomSheet isVisible={isVisible} title={formatLocalDate(record.date, "long")} onClose={onClose}>
      <View style={styles.summary}>
        <DayStateChip state={record.state} />
        <Text color="muted">{t("progress", { loggedCount: record.loggedCount, mealCount: MEAL_SLOTS.length })}</Text>
      </View>
      {meals ? (
        MEAL_SLOTS.map(slot => <DayMealRow key={slot} slot={slot} meal={meals.find(meal => meal.slot === slot)} />)
      ) : (
        <QueryFallback query={planQuery} />
      )}
      {meals?.some(meal => !meal.latestClip) && (
        <Text variant="caption" color="muted">
          {t("illustrativeNote")}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
