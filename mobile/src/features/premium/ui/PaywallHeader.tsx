import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { Icon, PlateRim, Text } from "@/shared/ui";

const MIN_TALL_WINDOW_HEIGHT = 800;

interface PaywallHeaderProps {
  title: string;
  message: string;
  isPremium: boolean;
}

export function PaywallHeader({ title, message, isPremium }: PaywallHeaderProps): ReactElement {
  const styles = useStyles();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const rimSize = isTallWindow ? 136 : 88;
  const badgeSize = { width: rimSize * 0.55, height: rimSize * 0.55 };

  return (
    <View style={styles.container}>
      <View style={styles.illustration} aria-hidden>
        <Image alt="" source={require("@/assets/coach.png")} style={badgeSize} />
        <PlateRim size={rimSize} filledArcs={[true, true, isPremium]}>
          <Icon name={isPremium ? "checkmark-circle" : "star"} size={rimSize * 0.42} style={styles.rimIcon} />
        </PlateRim>
        <View style={[styles.nutritionBadge, badgeSize]}>
          <Icon name="stats-chart" size={rimSize * 0.26} style={styles.nutritionIcon} />
        </View>
      </View>
      <Text variant={isTallWindow ? "display" : "title"} align="center" role="heading">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  illustration: { flexDirection: "row", alignItems: "center", gap: spacing.lg, marginBottom: spacing.sm },
  rimIcon: { color: colors.brand },
  nutritionBadge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.secondary,
  },
  nutritionIcon: { color: colors.onSecondary },
  message: { maxWidth: 320 },
}));
