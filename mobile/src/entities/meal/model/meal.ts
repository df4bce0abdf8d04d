import { canApplyEvent, type PlanEdit, type PlannedMeal } from "@triplate/contract";

/** A planned meal from the server, or one that so far exists only as a local edit. */
export type Meal = Omit<PlannedMeal, "userId" | "updatedAt">;

export type MealKey = Pick<Meal, "date" | "slot">;

export type PendingEdit = Required<PlanEdit>;

export function isSameSlot(first: MealKey, second: MealKey): boolean {
  return first.date === second.date && first.slot === second.slot;
}

export function findMeal<Item extends MealKey>(meals: Item[], key: MealKey): Item | undefined {
  return meals.find(meal => isSameSlot(meal, key));
}

/** Predicts the server's result for `edit`. A locked slot is unchanged, because the server will reject the edit. */
export function applyPlanEdit(meals: Meal[], edit: PendingEdit): Meal[] {
  const currentMeal = findMeal(meals, edit);
  const isLocked = currentMeal !== undefined && !canApplyEvent(currentMeal.status, "dish_changed");
  if (isLocked || currentMeal?.dishId === edit.dishId) return meals;

  const otherMeals = meals.filter(meal => meal !== currentMeal);
  if (edit.dishId === null) return otherMeals;
  const id = currentMeal?.id ?? edit.id;
  return [...otherMeals, { ...edit, id, dishId: edit.dishId, status: "planned", latestClip: null }];
}
