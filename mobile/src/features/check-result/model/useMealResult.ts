import { canApplyEvent, MEAL_SLOTS, type LatestClip } from "@triplate/contract";
import { useUnsentClip, useUploadStatus, type MealClip, type UploadStatus } from "@/entities/clip";
import { useDay } from "@/entities/day";
import { useMeal, type MealKey } from "@/entities/meal";

interface BaseResult extends MealKey {
  dishId: string;
  /** Whether each meal of the date is done, in the order of MEAL_SLOTS. */
  doneSlots: boolean[];
  /** Whether the server would accept a new clip for the meal now. */
  canRecord: boolean;
}

/** The clip is only on this device. */
export interface LocalResult extends BaseResult {
  status: UploadStatus;
  clip: MealClip;
}

/** The server has accepted the clip. */
export interface ServerResult extends BaseResult {
  status: "checking" | "done" | "failed" | "under_review";
  mealId: string;
  clip: LatestClip;
}

export type MealResult = LocalResult | ServerResult;

export function isDayHeld({ status, doneSlots }: MealResult): boolean {
  return status === "done" && doneSlots.every(Boolean);
}

/** The state of the slot's most recent clip, or undefined when it has none. */
export function useMealResult({ date, slot }: MealKey): MealResult | undefined {
  const meals = {
    breakfast: useMeal(date, "breakfast"),
    lunch: useMeal(date, "lunch"),
    dinner: useMeal(date, "dinner"),
  };
  const unsentClip = useUnsentClip({ date, slot });
  const uploadStatus = useUploadStatus(date, slot);
  const { isOpen } = useDay(date);

  const meal = meals[slot];
  const baseResult = {
    date,
    slot,
    doneSlots: MEAL_SLOTS.map(mealSlot => meals[mealSlot]?.status === "done"),
    canRecord: isOpen && meal !== undefined && canApplyEvent(meal.status, "clip_submitted"),
  };

  if (unsentClip && uploadStatus) {
    return { ...baseResult, status: uploadStatus, dishId: unsentClip.dishId, clip: unsentClip };
  }
  if (!meal?.latestClip || meal.status === "planned" || meal.status === "uploading") return undefined;
  return { ...baseResult, status: meal.status, dishId: meal.dishId, mealId: meal.id, clip: meal.latestClip };
}
