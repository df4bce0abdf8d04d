import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MealKey } from "@/entities/meal";
import { spacing } from "@/shared/theme";
import { Button, Card, Text } from "@/shared/ui";

export function EmptySlotCard({ date, slot }: MealKey): ReactElement {
  const { t } = useTranslation(["today", "common"]);
  const slotName = t(`common:slots.${slot}`);
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="heading">{slotName}</Text>
        <Text variant="caption" color="muted">
          {t("meal.nothingPlanned")}
        </Text>
      </View>
      <Button
        label={t("meal.chooseDish")}
        accessibilityLabel={t("meal.actionLabel", { action: t("meal.chooseDish"), slot: slotName })}
        variant="secondary"
        onPress={() => router.navigate({ pathname: "/catalog", params: { date, slot } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.md,
    paddingStart: spacing.lg,
  },
});
