import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/shared/theme";
import { Button, Text } from "@/shared/ui";
import { CoachAvatar } from "./CoachAvatar";

const SUGGESTION_KEYS = ["progress", "nextMeal", "help"] as const;

export function CoachIntro({ onSend }: { onSend: (text: string) => void }): ReactElement {
  const { t } = useTranslation("coach");
  const suggestions = SUGGESTION_KEYS.map(key => t(`intro.suggestions.${key}`));
  return (
    <View style={styles.intro}>
      <CoachAvatar size={96} />
      <Text role="heading" variant="title" align="center">
        {t("intro.title")}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {t("intro.message")}
      </Text>
      <View style={styles.suggestions}>
        {suggestions.map(text => (
          <Button key={text} variant="secondary" label={text} onPress={() => onSend(text)} style={styles.suggestion} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  message: { maxWidth: 300 },
  suggestions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  suggestion: { borderRadius: radius.full },
});
