import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUploadStatus } from "@/entities/clip";
import { canSubmitClip, getDisplayedStatus, type Meal } from "@/entities/meal";
import { spacing } from "@/shared/theme";
import { Button, Card, Text, Touchable } from "@/shared/ui";
import { useMealNote } from "../model/useMealNote";
import { MealOverview } from "./MealOverview";

interface MealCardProps {
  meal: Meal;
  /** The next meal has the day's only primary button. */
  isNext: boolean;
}

export function MealCard({ meal, isNext }: MealCardProps): ReactElement {
  const { t } = useTranslation(["today", "common"]);
  const { date, slot } = meal;
  const uploadStatus = useUploadStatus(date, slot);
  const status = getDisplayedStatus(meal.status, uploadStatus);
  const note = useMealNote(meal);
  const hasClip = meal.status !== "planned" || uploadStatus !== undefined;
  const slotName = t(`common:slots.${slot}`);
  const recordLabel = t(hasClip ? "meal.refilm" : "meal.film");

  function openScreen(pathname: "/capture" | "/catalog" | "/check-result"): void {
    router.navigate({ pathname, params: { date, slot } });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t(hasClip ? "meal.resultHint" : "meal.changeDishHint")}
        onPress={() => openScreen(hasClip ? "/check-result" : "/catalog")}
      >
        <MealOverview meal={meal} status={status} />
      </Touchable>
      {note !== undefined && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      {canSubmitClip(status) && (
        <View style={styles.actions}>
          <Button
            label={recordLabel}
            accessibilityLabel={t("meal.actionLabel", { action: recordLabel, slot: slotName })}
            icon="videocam"
            variant={isNext ? "primary" : "secondary"}
            onPress={() => openScreen("/capture")}
            style={styles.action}
          />
          {hasClip && (
            <Button
              label={t("meal.seeResult")}
              accessibilityLabel={t("meal.actionLabel", { action: t("meal.seeResult"), slot: slotName })}
              variant="secondary"
              onPress={() => openScreen("/check-result")}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
