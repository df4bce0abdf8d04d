import { MEAL_SLOTS } from "@triplate/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStreakQuery } from "@/entities/day";
import type { Meal } from "@/entities/meal";
import { spacing, useTheme } from "@/shared/theme";
import { Chip, PlateRim, Text, Touchable } from "@/shared/ui";

export function DaySummary({ meals }: { meals: Meal[] }): ReactElement {
  const { t } = useTranslation("today");
  const { colors } = useTheme();
  const { data: streak } = useStreakQuery();
  const filledArcs = MEAL_SLOTS.map(slot => meals.some(meal => meal.slot === slot && meal.status === "done"));
  const doneCount = filledArcs.filter(Boolean).length;
  const remainingCount = MEAL_SLOTS.length - doneCount;
  const isHeld = remainingCount === 0;

  return (
    <Touchable onPress={() => router.navigate("/streak")} style={styles.summary}>
      <PlateRim size={88} filledArcs={filledArcs} color={isHeld ? colors.tones.success.foreground : undefined}>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {t("summary.progress", { doneCount })}
        </Text>
      </PlateRim>
      <View style={styles.details}>
        <View>
          <Text variant="title">{t(isHeld ? "summary.held" : "summary.open")}</Text>
          <Text variant="caption" color="muted">
            {isHeld ? t("summary.complete") : t("summary.remaining", { count: remainingCount })}
          </Text>
        </View>
        {streak && (
          <Chip
            icon="flame"
            tone={streak.current > 0 ? "accent" : "neutral"}
            label={t("summary.streak", { count: streak.current })}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  details: { flex: 1, gap: spacing.sm },
});
