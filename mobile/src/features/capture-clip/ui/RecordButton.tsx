import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { cameraColors, createThemedStyles, DISABLED_OPACITY, radius, spacing } from "@/shared/theme";

const BUTTON_SIZE = 80;
/** A thumb that slides off the button while the user aims the phone must not end the recording. */
const PRESS_RETENTION_OFFSET = 400;

interface RecordButtonProps {
  isRecording: boolean;
  disabled: boolean;
  onStart: () => void;
  onRelease: () => void;
}

export function RecordButton({ isRecording, disabled, onStart, onRelease }: RecordButtonProps): ReactElement {
  const { t } = useTranslation("capture");
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isRecording ? 0.7 : 1, { duration: 120 }) }],
  }));

  // Assistive technology starts a recording that needs no hold: iOS sends a tap, Android the `activate` action.
  return (
    <Pressable
      role="button"
      aria-label={t("record.label")}
      accessibilityHint={t("record.hint")}
      accessibilityActions={[{ name: "activate", label: t("record.action") }]}
      onAccessibilityAction={onStart}
      onAccessibilityTap={onStart}
      disabled={disabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={onStart}
      onPressOut={onRelease}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Animated.View style={[styles.disc, animatedStyle]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: spacing.xs,
    borderColor: cameraColors.foreground,
  },
  disabled: { opacity: DISABLED_OPACITY },
  disc: { flex: 1, borderRadius: radius.full, backgroundColor: colors.brand },
}));
