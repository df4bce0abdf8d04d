import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type Tone } from "../theme";
import { Button, type ButtonAction } from "./Button";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.lg },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
