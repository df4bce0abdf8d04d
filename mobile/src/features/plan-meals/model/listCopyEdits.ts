import { addDaysToDate, type Dish, type LocalDate, type PlanEdit } from "@triplate/contract";
import { findMeal, type Meal } from "@/entities/meal";

/** Returns the edits that copy the previous day's active dishes into the empty slots of `date`. */
export function listCopyEdits(meals: Meal[], dishes: Dish[], date: LocalDate): PlanEdit[] {
  const previousDate = addDaysToDate(date, -1);
  return meals
    .filter(meal => meal.date === previousDate && dishes.some(dish => dish.id === meal.dishId && dish.active))
    .map(({ slot, dishId }) => ({ date, slot, dishId }))
    .filter(edit => !findMeal(meals, edit));
}
