import type { Dish } from "@triplate/contract";
import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import type { DimensionValue, StyleProp } from "react-native";
import { createThemedStyles, radius } from "@/shared/theme";

interface DishImageProps {
  dish: Dish | undefined;
  size: DimensionValue;
  style?: StyleProp<ImageStyle>;
}

/** Decorative for screen readers: the dish's name is always displayed beside it. */
export function DishImage({ dish, size, style }: DishImageProps): ReactElement {
  const styles = useStyles();
  return (
    <Image
      aria-hidden
      source={dish?.photoUrl}
      recyclingKey={dish?.id}
      cachePolicy="memory-disk"
      style={[styles.image, { width: size }, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { aspectRatio: 1, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
}));
