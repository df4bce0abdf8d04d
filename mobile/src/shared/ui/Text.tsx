import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { typography } from "../theme";
import { useContentColor, type ContentColor } from "./useContentColor";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  align?: TextStyle["textAlign"];
}

export function Text({ variant = "body", color = "default", align, style, ...textProps }: TextProps): ReactElement {
  const textColor = useContentColor(color);
  return <NativeText {...textProps} style={[typography[variant], { color: textColor, textAlign: align }, style]} />;
}
