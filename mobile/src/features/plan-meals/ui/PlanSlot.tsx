import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useUploadStatus } from "@/entities/clip";
import { DishImage, useDish } from "@/entities/dish";
import { canChangeDish, getDisplayedStatus, MEAL_STATUS_STYLES, type Meal, type MealKey } from "@/entities/meal";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Icon, IconBadge, Text, Touchable } from "@/shared/ui";

const TILE_ASPECT_RATIO = 4 / 3;
// A tile is a third of the screen's width, in which larger text would break inside words.
const MAX_FONT_SCALE = 1.3;

interface PlanSlotProps extends MealKey {
  dayName: string;
  meal: Meal | undefined;
}

export function PlanSlot({ date, slot, dayName, meal }: PlanSlotProps): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const styles = useStyles();
  const dish = useDish(meal?.dishId);
  const status = getDisplayedStatus(meal?.status ?? "planned", useUploadStatus(date, slot));
  const slotName = t(`common:slots.${slot}`);

  function openSlot(): void {
    router.navigate({ pathname: canChangeDish(status) ? "/catalog" : "/check-result", params: { date, slot } });
  }

  if (!meal) {
    return (
      <Touchable
        aria-label={t("emptySlotLabel", { day: dayName, slot: slotName })}
        onPress={openSlot}
        style={styles.slot}
      >
        <View style={styles.emptyTile}>
          <Icon name="add" color="accent" />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {slotName}
          </Text>
        </View>
      </Touchable>
    );
  }

  const statusName = t(`common:mealStatus.${status}`);
  return (
    <Touchable
      aria-label={t("slotLabel", { day: dayName, slot: slotName, dish: dish?.name, status: statusName })}
      onPress={openSlot}
      style={styles.slot}
    >
      <DishImage dish={dish} size="100%" style={styles.image} />
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.dishName}>
        {dish?.name}
      </Text>
      {status !== "planned" && (
        <View style={styles.statusBadge}>
          <IconBadge size={28} {...MEAL_STATUS_STYLES[status]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { flex: 1, gap: spacing.xs },
  emptyTile: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  image: { aspectRatio: TILE_ASPECT_RATIO },
  dishName: { fontWeight: "600" },
  statusBadge: { position: "absolute", top: spacing.xs, end: spacing.xs },
}));
