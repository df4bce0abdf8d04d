import type { ReactElement } from "react";
import { cameraColors, createThemedStyles, MIN_TOUCH_SIZE, radius } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "plain" | "filled" | "primary" | "overlay";
  disabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  disabled,
  isSelected,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        size={22}
        style={[variant === "primary" && styles.primaryIcon, variant === "overlay" && styles.overlayIcon]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  plain: { backgroundColor: "transparent" },
  filled: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: cameraColors.control },
  primaryIcon: { color: colors.onPrimary },
  overlayIcon: { color: cameraColors.foreground },
}));
