import type { Dish, MealSlot } from "@triplate/contract";
import type { Meal } from "@/entities/meal";

const MAX_RECENT_DISH_COUNT = 6;
const BROAD_DISH_IDS = ["soup", "stew", "sandwich", "green-salad", "pasta", "vegetable-stir-fry"];

export type MealTypeFilter = MealSlot | "all";

/** A dish, or the key of a section title. */
export type CatalogRow = Dish | "recent" | "more" | "suggested";

export function hasMealType(dish: Dish, filter: MealTypeFilter): boolean {
  return filter === "all" || dish.mealTypes.includes(filter);
}

/** Recent dishes come first. One that the user planned in the filtered slot is listed whatever its meal types. */
export function listBrowseRows(dishes: Dish[], meals: Meal[], filter: MealTypeFilter): CatalogRow[] {
  const plannedDishes = [...meals]
    .sort((first, second) => second.date.localeCompare(first.date))
    .flatMap(meal =>
      dishes.filter(dish => dish.id === meal.dishId && (meal.slot === filter || hasMealType(dish, filter))),
    );
  const recentDishes = [...new Set(plannedDishes)].slice(0, MAX_RECENT_DISH_COUNT);
  const otherDishes = dishes.filter(dish => hasMealType(dish, filter) && !recentDishes.includes(dish));
  return recentDishes.length > 0 ? ["recent", ...recentDishes, "more", ...otherDishes] : otherDishes;
}

export function listSuggestionRows(dishes: Dish[]): CatalogRow[] {
  return ["suggested", ...BROAD_DISH_IDS.flatMap(dishId => dishes.filter(dish => dish.id === dishId))];
}
