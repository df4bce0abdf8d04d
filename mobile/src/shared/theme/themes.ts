import { palette } from "./primitives";

export type Tone = "neutral" | "accent" | "info" | "success" | "warning" | "danger";

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  borderStrong: string;
  scrim: string;
  text: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  secondary: string;
  onSecondary: string;
  /** For graphics only: its contrast on light surfaces is too low for text. */
  brand: string;
  tones: Record<Tone, { foreground: string; background: string }>;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const { gray, orange, teal, green, amber, red } = palette;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: gray[50],
    surface: gray[0],
    surfaceMuted: gray[100],
    border: gray[200],
    borderStrong: gray[500],
    scrim: `${gray[1000]}73`,
    text: gray[950],
    textMuted: gray[600],
    primary: orange[600],
    onPrimary: gray[0],
    secondary: teal[600],
    onSecondary: gray[0],
    brand: orange[500],
    tones: {
      neutral: { foreground: gray[600], background: gray[100] },
      accent: { foreground: orange[700], background: orange[50] },
      info: { foreground: teal[600], background: teal[50] },
      success: { foreground: green[700], background: green[50] },
      warning: { foreground: amber[700], background: amber[50] },
      danger: { foreground: red[700], background: red[50] },
    },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: gray[950],
    surface: gray[900],
    surfaceMuted: gray[800],
    border: gray[700],
    borderStrong: gray[500],
    scrim: `${gray[1000]}B3`,
    text: gray[50],
    textMuted: gray[400],
    primary: orange[500],
    onPrimary: gray[950],
    secondary: teal[300],
    onSecondary: gray[950],
    brand: orange[500],
    tones: {
      neutral: { foreground: gray[400], background: gray[800] },
      accent: { foreground: orange[300], background: orange[950] },
      info: { foreground: teal[300], background: teal[950] },
      success: { foreground: green[300], background: green[950] },
      warning: { foreground: amber[300], background: amber[950] },
      danger: { foreground: red[300], background: red[950] },
    },
  },
};

/** Colors of controls drawn over live video, which are the same in both themes. */
export const cameraColors = { background: gray[1000], control: `${gray[1000]}99`, foreground: gray[0] } as const;
