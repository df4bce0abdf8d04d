export { createDaysReader } from "./readDays";
export { createStreakReader } from "./readStreak";
export { registerProgressRoutes } from "./router";
