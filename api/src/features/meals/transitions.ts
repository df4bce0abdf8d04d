import assert from "node:assert";
import { getNextStatus, type LatestClip, type MealEvent, type Nutrients } from "@triplate/contract";
import { eq } from "drizzle-orm";
import type { Transaction } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { dishes } from "../dishes";
import { plannedMeals, type MealRow } from "./models";
import { recalculateStreak } from "./streakSummary";

interface MealEventDetails {
  currentTime: Date;
  /** Replaces the meal's summary. Omit it to keep the current one. */
  latestClip?: LatestClip | null;
}

/** Locks the row until the transaction ends. The caller checks its `userId`. */
export async function lockMeal(transaction: Transaction, mealId: string): Promise<MealRow | undefined> {
  const [meal] = await transaction.select().from(plannedMeals).where(eq(plannedMeals.id, mealId)).for("update");
  return meal;
}

async function getDishNutrients(transaction: Transaction, dishId: string): Promise<Nutrients> {
  const { kcal, proteinG, carbsG, fatG } = dishes;
  const [nutrients] = await transaction
    .select({ kcal, proteinG, carbsG, fatG })
    .from(dishes)
    .where(eq(dishes.id, dishId));
  assert(nutrients, `dish ${dishId} does not exist`);
  return nutrients;
}

/** `meal` must be locked by `transaction`. Throws `invalid_meal_status` when its status does not allow `event`. */
export async function applyMealEvent(
  transaction: Transaction,
  meal: MealRow,
  event: MealEvent,
  { currentTime, latestClip = meal.latestClip }: MealEventDetails,
): Promise<MealRow> {
  const status = getNextStatus(meal.status, event);
  if (!status) throw new ProblemError("invalid_meal_status", `event ${event} is not allowed in status ${meal.status}`);

  const nutrients = status === "done" ? await getDishNutrients(transaction, meal.dishId) : null;
  const changes = { status, latestClip, nutrients, updatedAt: currentTime };
  await transaction.update(plannedMeals).set(changes).where(eq(plannedMeals.id, meal.id));
  if (status === "done") await recalculateStreak(transaction, meal.userId);
  return { ...meal, ...changes };
}
