export { getDayWindow, getLastClosedDate, getLocalDate } from "./dayWindow";
export { plannedMeals, streakSummaries, type MealRow } from "./models";
export { registerMealRoutes } from "./router";
export { getLongestRangeLength, recalculateStreak } from "./streakSummary";
export { applyMealEvent, lockMeal } from "./transitions";
