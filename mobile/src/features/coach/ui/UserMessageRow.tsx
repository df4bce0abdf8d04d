import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/shared/theme";
import { IconButton, Text } from "@/shared/ui";
import { useBubbleStyles } from "./useBubbleStyles";

interface UserMessageRowProps {
  text: string;
  hasFailed: boolean;
  canRetry: boolean;
  onRetry: () => void;
}

export function UserMessageRow({ text, hasFailed, canRetry, onRetry }: UserMessageRowProps): ReactElement {
  const { t } = useTranslation(["coach", "common"]);
  const bubbleStyles = useBubbleStyles();
  return (
    <View style={bubbleStyles.row}>
      <View style={styles.message}>
        {hasFailed && (
          <IconButton
            icon="refresh"
            variant="filled"
            label={t("common:actions.retry")}
            disabled={!canRetry}
            onPress={onRetry}
          />
        )}
        <View style={[bubbleStyles.userBubble, styles.bubble]}>
          <Text accessibilityLabel={t("message.userLabel", { text })} style={bubbleStyles.userText}>
            {text}
          </Text>
        </View>
      </View>
      {hasFailed && (
        <Text variant="caption" color="danger" align="right">
          {t("message.unavailable")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  bubble: { flexShrink: 1 },
});
