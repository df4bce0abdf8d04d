import type { NutritionDay } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLocalDate } from "@/shared/i18n";
import { spacing } from "@/shared/theme";
import { Text } from "@/shared/ui";
import { MACRO_KEYS } from "../model/macros";

interface HistoryRowProps {
  day: NutritionDay;
  isToday: boolean;
}

export function HistoryRow({ day, isToday }: HistoryRowProps): ReactElement {
  const { t } = useTranslation(["nutrition", "common"]);
  const macros = MACRO_KEYS.map(key => `${t(`macros.${key}`)} ${t("grams", { value: day[key] })}`);
  return (
    <View style={styles.row} accessible>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{isToday ? t("today") : formatLocalDate(day.date, "medium")}</Text>
        <Text variant="bodyStrong">{t("common:kcal", { value: Math.round(day.kcal) })}</Text>
      </View>
      <Text variant="caption" color="muted">
        {macros.join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
});
