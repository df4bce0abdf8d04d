export { createThemedStyles } from "./createThemedStyles";
export { cameraColors, type Theme, type ThemeColors, type Tone } from "./themes";
export { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY, radius, spacing, typography } from "./tokens";
export { DarkThemeScope, useTheme } from "./useTheme";
