import { useTheme, type Tone } from "../theme";

export type ContentColor = "default" | "muted" | Tone;

export function useContentColor(color: ContentColor): string {
  const { colors } = useTheme();
  if (color === "default") return colors.text;
  if (color === "muted") return colors.textMuted;
  return colors.tones[color].foreground;
}
