import { createContext, use, type PropsWithChildren, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { darkTheme, lightTheme, type Theme } from "./themes";

const ThemeOverrideContext = createContext<Theme | undefined>(undefined);

/** Applies the dark theme to its children, whatever the system's color scheme. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactElement {
  return <ThemeOverrideContext value={darkTheme}>{children}</ThemeOverrideContext>;
}

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return use(ThemeOverrideContext) ?? systemTheme;
}
