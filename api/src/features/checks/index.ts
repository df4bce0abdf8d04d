export type { MealChecker } from "./mealChecker";
export { checkResultColumns, clipEmbeddings, mealChecks } from "./models";
export { recordVerdict } from "./recordVerdict";
export { registerCheckRoutes } from "./router";
export { runCheckJob } from "./runCheckJob";
