import { DefaultTheme, ThemeProvider, type Theme } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from "react";
import { useTheme } from "@/shared/theme";

/** Applies the theme to the navigators and to the native root view, which shows during transitions. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [colors, isDark],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
