import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface ConfirmDialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isVisible} alignment="center" onClose={onCancel}>
      <Card style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              disabled={isConfirmDisabled}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button label={t("actions.cancel")} variant="ghost" onPress={onCancel} />
          </View>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, margin: spacing.xl, padding: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
});
