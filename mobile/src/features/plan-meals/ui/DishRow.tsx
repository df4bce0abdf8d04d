import type { Dish } from "@triplate/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DishImage } from "@/entities/dish";
import { spacing } from "@/shared/theme";
import { Icon, Text, Touchable } from "@/shared/ui";

interface DishRowProps {
  dish: Dish;
  isSelected: boolean;
  onSelect: (dishId: string) => void;
}

export const DishRow = memo(function DishRow({ dish, isSelected, onSelect }: DishRowProps): ReactElement {
  const { t } = useTranslation(["catalog", "common"]);
  const kcal = t("common:kcal", { value: dish.kcal });
  return (
    <Touchable
      aria-label={t("dishLabel", { name: dish.name, kcal })}
      aria-selected={isSelected}
      onPress={() => onSelect(dish.id)}
      style={styles.row}
    >
      <DishImage dish={dish} size={72} />
      <View style={styles.details}>
        <Text variant="bodyStrong">{dish.name}</Text>
        <Text variant="label" color="info">
          {kcal}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {dish.tags.join(" · ")}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1 },
});
