import { sumNutrients, type NutritionDay } from "@triplate/contract";
import { daysInWeek } from "date-fns/constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Card, Text } from "@/shared/ui";
import { MACRO_KEYS } from "../model/macros";
import { KcalChart } from "./KcalChart";

export function WeekSummary({ days }: { days: NutritionDay[] }): ReactElement {
  const { t } = useTranslation(["nutrition", "common"]);
  const styles = useStyles();
  const weekDays = days.slice(-daysInWeek);
  const total = sumNutrients(weekDays);

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="label" color="muted">
          {t("weekTitle", { dayCount: daysInWeek })}
        </Text>
        <Text variant="display">{t("common:kcal", { value: Math.round(total.kcal) })}</Text>
      </View>
      <KcalChart days={weekDays} />
      <View style={styles.macros}>
        {MACRO_KEYS.map(key => (
          <View key={key} style={styles.macro} accessible>
            <Text variant="caption" color="muted">
              {t(`macros.${key}`)}
            </Text>
            <Text variant="bodyStrong">{t("grams", { value: total[key] })}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  macros: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  macro: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
