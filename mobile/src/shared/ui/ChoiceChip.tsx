import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ChoiceChip({ label, isSelected, onPress, style }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <Text variant="label" style={isSelected && styles.selectedLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.text },
  selectedLabel: { color: colors.background },
}));
