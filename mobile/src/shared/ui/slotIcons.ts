import type { MealSlot } from "@triplate/contract";
import type { IconName } from "./Icon";

export const SLOT_ICONS: Record<MealSlot, IconName> = {
  breakfast: "cafe-outline",
  lunch: "sunny-outline",
  dinner: "moon-outline",
};
