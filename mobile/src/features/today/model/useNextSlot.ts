import { canApplyEvent, type LocalDate, type MealSlot } from "@triplate/contract";
import { useQueuedClips } from "@/entities/clip";
import { useDay } from "@/entities/day";
import { findMeal, type Meal } from "@/entities/meal";
import { useSettingsQuery } from "@/entities/user";
import { useCurrentTime } from "@/shared/services";
import { findNearestSlot } from "./mealSchedule";

/** Of the meals that accept a clip, the slot whose meal time is nearest to the current time. */
export function useNextSlot(date: LocalDate, dayMeals: Meal[]): MealSlot | undefined {
  const { record } = useDay(date);
  const { data: settings } = useSettingsQuery();
  const currentTime = useCurrentTime();
  const queuedClips = useQueuedClips();
  const slots = dayMeals
    .filter(meal => canApplyEvent(meal.status, "clip_submitted") && !findMeal(queuedClips, meal))
    .map(meal => meal.slot);
  return record && settings && findNearestSlot(slots, record, settings, currentTime);
}
