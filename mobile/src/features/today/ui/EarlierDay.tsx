import { MEAL_SLOTS, type LocalDate } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDayName, useDeadlineText } from "@/entities/day";
import { findMeal, type Meal } from "@/entities/meal";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Text } from "@/shared/ui";
import { MealList } from "./MealList";

/** The unfinished meals of a date that is still open after midnight. */
export function EarlierDay({ date, meals }: { date: LocalDate; meals: Meal[] }): ReactElement | null {
  const { t } = useTranslation("today");
  const styles = useStyles();
  const dayName = useDayName(date);
  const deadline = useDeadlineText(date);
  const unfinishedSlots = MEAL_SLOTS.filter(slot => findMeal(meals, { date, slot })?.status !== "done");
  if (meals.length === 0 || unfinishedSlots.length === 0) return null;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {dayName}
        </Text>
        <Text variant="label" color="warning">
          {t("earlierDay.deadline", { time: deadline })}
        </Text>
      </View>
      <MealList date={date} slots={unfinishedSlots} meals={meals} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.lg + spacing.sm,
    backgroundColor: colors.tones.warning.background,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
