import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { createThemedStyles, radius, spacing } from "@/shared/theme";
import { useBubbleStyles } from "./useBubbleStyles";

const DOT_DELAYS_MS = [0, 160, 320];

// Only opacity changes, so the animation also suits the reduced-motion setting.
const FADE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: 500,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation("coach");
  const bubbleStyles = useBubbleStyles();
  const styles = useStyles();
  return (
    <View style={bubbleStyles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t("message.typing")}
        style={[bubbleStyles.coachBubble, styles.dots]}
      >
        {DOT_DELAYS_MS.map(animationDelay => (
          <Animated.View key={animationDelay} style={[styles.dot, { ...FADE_ANIMATION, animationDelay }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dots: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.textMuted },
}));
