export { getDayWindow, getLastClosedDate, getLocalDate } from "./dayWindow";
export { dayRecords, plannedMeals, streakSummaries, type MealRow } from "./models";
export { registerMealRoutes } from "./router";
export { getLongestRangeLength, recalculateStreak } from "./streakSummary";
export { applyMealEvent, lockMeal } from "./transitions";
