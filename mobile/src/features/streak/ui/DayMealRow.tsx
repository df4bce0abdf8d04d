import type { MealSlot, PlannedMeal } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClipThumbnail } from "@/entities/clip";
import { DishImage, useDish } from "@/entities/dish";
import { MealStatusChip } from "@/entities/meal";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Icon, SLOT_ICONS, Text } from "@/shared/ui";

const THUMBNAIL_SIZE = 80;

interface DayMealRowProps {
  slot: MealSlot;
  meal: PlannedMeal | undefined;
}

export function DayMealRow({ slot, meal }: DayMealRowProps): ReactElement {
  const { t } = useTranslation(["streak", "common"]);
  const styles = useStyles();
  const dish = useDish(meal?.dishId);

  return (
    <View style={styles.row} accessible>
      {meal?.latestClip && <ClipThumbnail clipId={meal.latestClip.id} style={styles.thumbnail} />}
      {meal && !meal.latestClip && <DishImage dish={dish} size={THUMBNAIL_SIZE} />}
      {!meal && (
        <View style={[styles.thumbnail, styles.emptyThumbnail]}>
          <Icon name={SLOT_ICONS[slot]} size={28} color="muted" />
        </View>
      )}
      <View style={styles.details}>
        <Text variant="caption" color="muted">
          {t(`common:slots.${slot}`)}
        </Text>
        {meal ? (
          <>
            <Text variant="bodyStrong">{dish?.name}</Text>
            <MealStatusChip status={meal.status} />
          </>
        ) : (
          <Text color="muted">{t("notPlanned")}</Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.md },
  emptyThumbnail: { alignItems: "center", justifyContent: "center", backgroundColor: colors.surfaceMuted },
  details: { flex: 1, gap: spacing.xs },
}));
