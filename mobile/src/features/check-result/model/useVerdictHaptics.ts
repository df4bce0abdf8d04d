import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useEffect, useRef } from "react";
import type { MealResult } from "./useMealResult";

/** Signals an outcome that arrives while the screen is open, but not one that it opened with. */
export function useVerdictHaptics(status: MealResult["status"] | undefined): void {
  const previousStatus = useRef(status);

  useEffect(() => {
    const hasChanged = previousStatus.current !== undefined && previousStatus.current !== status;
    previousStatus.current = status;
    if (!hasChanged) return;
    if (status === "done") void notificationAsync(NotificationFeedbackType.Success);
    if (status === "failed" || status === "rejected") void notificationAsync(NotificationFeedbackType.Warning);
  }, [status]);
}
