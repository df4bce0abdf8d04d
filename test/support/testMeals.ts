import assert from "node:assert/strict";
import { MEAL_SLOTS, type LocalDate, type MealEvent, type MealSlot, type PlannedMeal } from "@triplate/contract";
import { applyMealEvent, lockMeal } from "../../api/src/features/meals";
import { TEST_DATE, type TestApi } from "./testApi";
import type { TestUser } from "./testUser";

const EVENTS_FROM_PLANNED = {
  checking: ["clip_submitted", "upload_finished"],
  done: ["clip_submitted", "upload_finished", "check_passed"],
  failed: ["clip_submitted", "upload_finished", "check_failed"],
  under_review: ["clip_submitted", "upload_finished", "check_failed", "review_requested"],
} satisfies Record<string, MealEvent[]>;

interface MealOptions {
  date?: LocalDate;
  slot?: MealSlot;
  dishId?: string;
}

export async function planMeal(
  user: TestUser,
  { date = TEST_DATE, slot = "lunch", dishId = "spaghetti-bolognese" }: MealOptions = {},
): Promise<PlannedMeal> {
  const response = await user.sendRequest("PUT", `/plan?from=${date}&to=${date}`, [{ date, slot, dishId }]);
  assert.equal(response.statusCode, 200, response.body);
  return response.json<PlannedMeal[]>().find(meal => meal.slot === slot)!;
}

export async function applyMealEvents(
  { database, clock }: TestApi,
  mealId: string,
  events: MealEvent[],
): Promise<void> {
  await database.transaction(async transaction => {
    let meal = (await lockMeal(transaction, mealId))!;
    for (const event of events) {
      meal = await applyMealEvent(transaction, meal, event, { currentTime: clock.getCurrentTime() });
    }
  });
}

/** Plans a meal and moves it to `status` without a clip. */
export async function createMealInStatus(
  api: TestApi,
  user: TestUser,
  status: keyof typeof EVENTS_FROM_PLANNED,
  options?: MealOptions,
): Promise<PlannedMeal> {
  const meal = await planMeal(user, options);
  await applyMealEvents(api, meal.id, EVENTS_FROM_PLANNED[status]);
  return { ...meal, status };
}

export async function createDoneMeals(
  api: TestApi,
  user: TestUser,
  date: LocalDate,
  slots: readonly MealSlot[] = MEAL_SLOTS,
): Promise<void> {
  for (const slot of slots) await createMealInStatus(api, user, "done", { date, slot });
}
