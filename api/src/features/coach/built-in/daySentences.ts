import { canApplyEvent, MEAL_SLOTS, type MealSlot, type MealStatus } from "@triplate/contract";
import type { DaySummary, MealSummary } from "../coach";

const STATUS_PHRASES: Record<MealStatus, string> = {
  planned: "is still to film",
  uploading: "is uploading",
  checking: "is being checked",
  done: "is done",
  failed: "didn't pass its check",
  under_review: "is under review",
};

const listFormat = new Intl.ListFormat("en-GB");

function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? "1 day" : `${dayCount} days`;
}

function findMeal(meals: MealSummary[], slot: MealSlot): MealSummary | undefined {
  return meals.find(meal => meal.slot === slot);
}

function canSubmitClip(meal: MealSummary): boolean {
  return canApplyEvent(meal.status, "clip_submitted");
}

/** Returns the first slot that needs a dish or a clip, preferring `currentSlot` and later slots. */
function findNextSlot({ meals, currentSlot }: DaySummary): MealSlot | undefined {
  const candidateSlots = [...MEAL_SLOTS.slice(MEAL_SLOTS.indexOf(currentSlot)), ...MEAL_SLOTS];
  return candidateSlots.find(slot => {
    const meal = findMeal(meals, slot);
    return meal === undefined || canSubmitClip(meal);
  });
}

export function describeSlot({ meals }: DaySummary, slot: MealSlot): string {
  const meal = findMeal(meals, slot);
  if (meal === undefined) return `There's no dish for ${slot} yet, so pick one in Plan.`;
  if (meal.status === "planned") return `Coming up for ${slot}: ${meal.dishName}. Film it before the first bite.`;
  if (meal.status === "failed") return `Your ${slot}, ${meal.dishName}, needs a new clip or another look.`;
  return `Your ${slot}, ${meal.dishName}, ${STATUS_PHRASES[meal.status]}.`;
}

export function describeNextStep(day: DaySummary): string {
  const lateMeal = day.yesterday?.state === "open" ? day.yesterday.meals.findLast(canSubmitClip) : undefined;
  if (lateMeal) return `Yesterday's ${lateMeal.slot}, ${lateMeal.dishName}, can still be filmed before the day closes.`;
  if (day.meals.length === 0) return "Nothing is planned for today yet, so pick three dishes in Plan.";

  const slot = findNextSlot(day);
  if (slot === undefined) {
    return day.meals.every(meal => meal.status === "done")
      ? "Today is held, so all that's left is a look at tomorrow's plan."
      : "All three plates are filmed, so now we wait for the verdict.";
  }
  return describeSlot(day, slot);
}

export function describeMeals({ meals }: DaySummary): string {
  if (meals.length === 0) return "No meals are logged today.";
  const doneCount = meals.filter(meal => meal.status === "done").length;
  const slotPhrases = MEAL_SLOTS.map(slot => {
    const meal = findMeal(meals, slot);
    return `${slot} ${meal ? STATUS_PHRASES[meal.status] : "has no dish"}`;
  });
  return `You're at ${doneCount} of ${MEAL_SLOTS.length} today: ${listFormat.format(slotPhrases)}.`;
}

export function describeStreak({ currentStreak, longestStreak }: DaySummary): string {
  if (longestStreak === 0) return "Your first held day will start your streak.";
  if (currentStreak === 0)
    return `Your longest streak is ${formatDayCount(longestStreak)}, and one held day starts a new one.`;
  if (currentStreak === longestStreak) return `Your streak is ${formatDayCount(currentStreak)}, your best yet.`;
  return `Your streak is ${formatDayCount(currentStreak)}, and your longest is ${longestStreak}.`;
}

export function describeYesterday(day: DaySummary): string {
  if (day.yesterday?.state === "held") return `Yesterday was held. ${describeStreak(day)}`;
  if (day.yesterday?.state === "missed") return `Yesterday got away, and that's all right. ${describeStreak(day)}`;
  return "A day stays open until 03:00 the next morning.";
}

export function describeCheckRecovery({ meals }: DaySummary): string {
  const failedMeal = meals.find(meal => meal.status === "failed");
  if (failedMeal) {
    return (
      `The check couldn't see ${failedMeal.dishName} in your ${failedMeal.slot} clip. Re-film in good light with the ` +
      "whole plate in view, or tap Ask for another look and a person will decide."
    );
  }
  const reviewedMeal = meals.find(meal => meal.status === "under_review");
  if (reviewedMeal) {
    return (
      `Your ${reviewedMeal.slot}, ${reviewedMeal.dishName}, is waiting for a person to look. If they approve it, ` +
      "it counts for today, however late the answer comes."
    );
  }
  return "None of today's meals has a failed check right now. When one does, re-film it or tap Ask for another look.";
}
