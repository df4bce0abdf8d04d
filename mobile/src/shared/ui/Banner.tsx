import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type Tone } from "../theme";
import type { ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function Banner({
  message,
  title,
  tone = "info",
  icon = "information-circle-outline",
  action,
  secondaryAction,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const actions = [action, secondaryAction].filter(item => item !== undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors.tones[tone].background }]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <Text variant="label" color={tone}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  content: { flex: 1 },
  message: { fontWeight: "400" },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl, marginBottom: -spacing.sm },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
});
