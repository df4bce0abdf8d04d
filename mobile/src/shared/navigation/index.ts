export { navigateBack } from "./navigateBack";
export { useMealSlotParams, type MealSlotParams } from "./useMealSlotParams";
export { useHardwareBack } from "./useHardwareBack";
