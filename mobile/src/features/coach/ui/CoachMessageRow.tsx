import { HELPLINE_HOST } from "@triplate/contract";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import { PRESSED_OPACITY } from "@/shared/theme";
import { Button, Chip, Text } from "@/shared/ui";
import { useBubbleStyles } from "./useBubbleStyles";

interface CoachMessageRowProps {
  text: string;
  isReported: boolean;
  isLast: boolean;
  onReport: () => void;
}

export function CoachMessageRow({ text, isReported, isLast, onReport }: CoachMessageRowProps): ReactElement {
  const { t } = useTranslation("coach");
  const bubbleStyles = useBubbleStyles();
  return (
    <View style={bubbleStyles.row}>
      <Pressable
        accessibilityLabel={t("message.coachLabel", { text })}
        accessibilityActions={isReported ? [] : [{ name: "report", label: t("report.title") }]}
        onAccessibilityAction={onReport}
        onLongPress={isReported ? undefined : onReport}
        style={({ pressed }) => [bubbleStyles.coachBubble, pressed && styles.pressed]}
      >
        <Text>{text}</Text>
      </Pressable>
      {text.includes(HELPLINE_HOST) && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t("message.helpline")}
          onPress={() => openURL(`https://${HELPLINE_HOST}`)}
          style={styles.helplineButton}
        />
      )}
      {isReported && <Chip icon="flag" label={t("message.reported")} />}
      {isLast && !isReported && (
        <Text variant="caption" color="muted">
          {t("message.reportHint")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  helplineButton: { alignSelf: "flex-start" },
});
