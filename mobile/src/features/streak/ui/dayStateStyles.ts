import type { DayState } from "@triplate/contract";
import type { Tone } from "@/shared/theme";
import type { IconName } from "@/shared/ui";

/** A missed day has no icon: the calendar shows its count of done meals instead. */
export const DAY_STATE_STYLES: Record<DayState, { tone: Tone; icon?: IconName }> = {
  held: { tone: "success", icon: "checkmark" },
  missed: { tone: "danger" },
  open: { tone: "neutral", icon: "time-outline" },
};
