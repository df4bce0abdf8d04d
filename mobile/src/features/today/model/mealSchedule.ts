import type { DayRecord, MealSlot, Settings, User } from "@triplate/contract";
import { add } from "date-fns/add";
import { closestIndexTo } from "date-fns/closestIndexTo";

/** Counts from the day's midnight, so it is an hour off on the day of a daylight-saving change. */
function estimateMealTime(day: DayRecord, mealTime: string): Date {
  const [hours, minutes] = mealTime.split(":").map(Number);
  return add(day.opensAt, { hours, minutes });
}

export function findNearestSlot(
  slots: MealSlot[],
  day: DayRecord,
  settings: Settings,
  currentTime: Date,
): MealSlot | undefined {
  const mealTimes = slots.map(slot => estimateMealTime(day, settings[slot]));
  return slots[closestIndexTo(currentTime, mealTimes) ?? 0];
}

export function hasSignedUpAfterLunch(user: User, day: DayRecord, settings: Settings): boolean {
  return new Date(user.createdAt) > estimateMealTime(day, settings.lunch);
}
