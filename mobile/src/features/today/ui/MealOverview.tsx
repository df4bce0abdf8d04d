import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DishImage, useDish } from "@/entities/dish";
import { MealStatusChip, type DisplayedMealStatus, type Meal } from "@/entities/meal";
import { useSettingsQuery } from "@/entities/user";
import { formatMealTime } from "@/shared/i18n";
import { cameraColors, radius, spacing } from "@/shared/theme";
import { Icon, Text } from "@/shared/ui";

export function MealOverview({ meal, status }: { meal: Meal; status: DisplayedMealStatus }): ReactElement {
  const { t } = useTranslation();
  const dish = useDish(meal.dishId);
  const { data: settings } = useSettingsQuery();
  return (
    <View style={styles.overview}>
      <View style={styles.picture}>
        <DishImage dish={dish} size="100%" />
        <View aria-hidden style={styles.imageLabel}>
          <Text variant="micro" maxFontSizeMultiplier={1.4} style={styles.imageLabelText}>
            {t("illustrative")}
          </Text>
        </View>
      </View>
      <View style={styles.details}>
        <View style={styles.slotRow}>
          <Text variant="label" color="muted" style={styles.slotName}>
            {t(`slots.${meal.slot}`)}
            {settings && <Text variant="caption" color="muted">{` · ${formatMealTime(settings[meal.slot])}`}</Text>}
          </Text>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
        <Text variant="heading">{dish?.name}</Text>
        <Text variant="caption" color="muted" style={styles.kcal}>
          {dish && t("kcal", { value: dish.kcal })}
        </Text>
        <MealStatusChip status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  picture: { width: "32%", minWidth: 96 },
  imageLabel: {
    position: "absolute",
    bottom: 0,
    start: 0,
    paddingHorizontal: spacing.sm,
    borderBottomStartRadius: radius.md,
    borderTopEndRadius: radius.sm,
    backgroundColor: cameraColors.control,
  },
  imageLabelText: { color: cameraColors.foreground },
  details: { flex: 1 },
  slotRow: { flexDirection: "row", alignItems: "center" },
  slotName: { flex: 1 },
  kcal: { marginBottom: spacing.sm },
});
