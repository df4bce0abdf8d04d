import type { NutritionDay } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatLocalDate } from "@/shared/i18n";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Text } from "@/shared/ui";

const MAX_BAR_HEIGHT = 112;
// Seven columns leave no room for larger text. The list below the chart has the same figures and scales freely.
const LABEL_PROPS = { variant: "caption", maxFontSizeMultiplier: 1, numberOfLines: 1 } as const;

/** The last element of `days` is today, and is highlighted. */
export function KcalChart({ days }: { days: NutritionDay[] }): ReactElement {
  const { t } = useTranslation(["nutrition", "common"]);
  const styles = useStyles();
  const maxKcal = Math.max(...days.map(day => day.kcal));

  return (
    <View style={styles.chart}>
      {days.map(({ date, kcal }, index) => {
        const isToday = index === days.length - 1;
        const accessibilityLabel = t("barLabel", {
          date: formatLocalDate(date, "long"),
          kcal: t("common:kcal", { value: Math.round(kcal) }),
        });
        return (
          <View key={date} style={styles.column} accessible role="img" aria-label={accessibilityLabel}>
            {kcal > 0 ? (
              <>
                <Text {...LABEL_PROPS} color="muted" style={styles.value}>
                  {t("kcalNumber", { value: kcal })}
                </Text>
                <View style={[styles.bar, isToday && styles.todayBar, { height: (kcal / maxKcal) * MAX_BAR_HEIGHT }]} />
              </>
            ) : (
              <View style={[styles.bar, styles.emptyBar]} />
            )}
            <Text {...LABEL_PROPS} color={isToday ? "accent" : "muted"}>
              {formatLocalDate(date, "weekdayShort")}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
  value: { fontSize: 11 },
  bar: { width: "68%", minHeight: spacing.xs, borderRadius: radius.sm, backgroundColor: colors.secondary },
  todayBar: { backgroundColor: colors.brand },
  emptyBar: { backgroundColor: colors.border },
}));
