import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, useTheme, type ThemeColors } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "ghost" | "danger";

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background } = getVariantColors(useTheme().colors, variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && icon && <Icon name={icon} style={{ color: foreground }} />}
      <Text variant="bodyStrong" align="center" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

function getVariantColors(colors: ThemeColors, variant: ButtonVariant): { foreground: string; background: string } {
  switch (variant) {
    case "primary":
      return { foreground: colors.onPrimary, background: colors.primary };
    case "secondary":
      return colors.tones.accent;
    case "ghost":
      return { foreground: colors.tones.accent.foreground, background: "transparent" };
    case "danger":
      return colors.tones.danger;
  }
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
