import { DEFAULT_MEAL_TIMES, MEAL_SLOTS } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSettingsQuery } from "@/entities/user";
import { formatMealTime } from "@/shared/i18n";
import { spacing } from "@/shared/theme";
import { Card, IconBadge, Text } from "@/shared/ui";

const CARD_ALIGNMENTS = { breakfast: "flex-start", lunch: "center", dinner: "flex-end" } as const;

export function ReminderIllustration(): ReactElement {
  const { t } = useTranslation();
  const { data: mealTimes = DEFAULT_MEAL_TIMES } = useSettingsQuery();
  return (
    <View style={styles.cards}>
      {MEAL_SLOTS.map(slot => (
        <Card key={slot} style={[styles.card, { alignSelf: CARD_ALIGNMENTS[slot] }]}>
          <IconBadge icon="notifications" size={36} />
          <Text variant="bodyStrong" style={styles.title}>
            {t(`slots.${slot}`)}
          </Text>
          <Text variant="caption" color="muted">
            {formatMealTime(mealTimes[slot])}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { alignSelf: "stretch", gap: spacing.sm },
  card: { minWidth: "80%", flexDirection: "row", alignItems: "center", padding: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
