import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme, type Tone } from "../theme";
import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = "accent", size = 64 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors.tones[tone].background }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
