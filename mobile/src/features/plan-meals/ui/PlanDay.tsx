import { addDaysToDate, MEAL_SLOTS, type LocalDate } from "@triplate/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDayName } from "@/entities/day";
import { useDishesQuery } from "@/entities/dish";
import { editPlan, findMeal, type Meal } from "@/entities/meal";
import { formatLocalDate } from "@/shared/i18n";
import { MIN_TOUCH_SIZE, spacing } from "@/shared/theme";
import { Card, Icon, Text, Touchable } from "@/shared/ui";
import { listCopyEdits } from "../model/listCopyEdits";
import { PlanSlot } from "./PlanSlot";

interface PlanDayProps {
  date: LocalDate;
  meals: Meal[];
}

export function PlanDay({ date, meals }: PlanDayProps): ReactElement {
  const { t } = useTranslation("plan");
  const { data: dishes = [] } = useDishesQuery();
  const dayName = useDayName(date);
  const previousDate = addDaysToDate(date, -1);
  const copyEdits = listCopyEdits(meals, dishes, date);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {dayName}
          {"  "}
          <Text variant="caption" color="muted">
            {formatLocalDate(date, "monthDay")}
          </Text>
        </Text>
        {copyEdits.length > 0 && (
          <Touchable
            aria-label={t("copyLabel", {
              source: formatLocalDate(previousDate, "weekday"),
              target: formatLocalDate(date, "weekday"),
            })}
            onPress={() => copyEdits.forEach(editPlan)}
            style={styles.copyButton}
          >
            <Icon name="copy-outline" size={16} color="accent" />
            <Text variant="label" color="accent">
              {t("copy", { weekday: formatLocalDate(previousDate, "weekdayShort") })}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.slots}>
        {MEAL_SLOTS.map(slot => (
          <PlanSlot key={slot} date={date} slot={slot} dayName={dayName} meal={findMeal(meals, { date, slot })} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.md, paddingTop: 0 },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  copyButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  slots: { flexDirection: "row", gap: spacing.sm },
});
