export { navigateBack } from "./navigateBack";
export { mealSlotParamsSchema, useMealSlotParams, type MealSlotParams } from "./useMealSlotParams";
export { useHardwareBack } from "./useHardwareBack";
