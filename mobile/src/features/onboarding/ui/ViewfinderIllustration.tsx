import type { ReactElement } from "react";
import { View } from "react-native";
import { DishImage, useDish } from "@/entities/dish";
import { cameraColors, createThemedStyles, radius, spacing } from "@/shared/theme";

const EXAMPLE_DISH_ID = "pancakes";

export function ViewfinderIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.phone}>
      <DishImage dish={useDish(EXAMPLE_DISH_ID)} size="100%" style={styles.image} />
      <View style={styles.recordButton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  phone: {
    width: "56%",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.lg + spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: cameraColors.background,
    transform: [{ rotate: "-4deg" }],
  },
  image: { borderRadius: radius.lg },
  recordButton: {
    width: 44,
    height: 44,
    borderRadius: radius.full,
    borderWidth: spacing.xs,
    borderColor: cameraColors.foreground,
    backgroundColor: colors.brand,
  },
}));
