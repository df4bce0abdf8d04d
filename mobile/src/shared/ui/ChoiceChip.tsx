import type { ReactElement } from "react";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text variant="label" style={isSelected && styles.selectedLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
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
