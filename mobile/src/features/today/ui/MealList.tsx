import type { LocalDate, MealSlot } from "@triplate/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { findMeal, type Meal } from "@/entities/meal";
import { spacing } from "@/shared/theme";
import { useNextSlot } from "../model/useNextSlot";
import { EmptySlotCard } from "./EmptySlotCard";
import { MealCard } from "./MealCard";

interface MealListProps {
  date: LocalDate;
  slots: readonly MealSlot[];
  meals: Meal[];
}

export function MealList({ date, slots, meals }: MealListProps): ReactElement {
  const nextSlot = useNextSlot(date, meals);
  return (
    <View style={styles.list}>
      {slots.map(slot => {
        const meal = findMeal(meals, { date, slot });
        if (!meal) return <EmptySlotCard key={slot} date={date} slot={slot} />;
        return <MealCard key={slot} meal={meal} isNext={slot === nextSlot} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
