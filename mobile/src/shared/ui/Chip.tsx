import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, useTheme, type Tone } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = "neutral" }: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tones[tone].background }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1, fontWeight: "600" },
});
