import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";
import { useContentColor, type ContentColor } from "./useContentColor";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The enclosing control or adjacent text carries the accessibility label. */
export function Icon({ name, size = 20, color = "default", style }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useContentColor(color)} style={style} />;
}
