import { canApplyEvent, type MealStatus } from "@triplate/contract";

/** `waiting` is a meal whose clip is queued on this device. */
export type DisplayedMealStatus = MealStatus | "waiting";

/** A clip in the upload queue overrides the server's status, unless the server rejected the clip. */
export function getDisplayedStatus(
  status: MealStatus,
  uploadStatus: "uploading" | "waiting" | "rejected" | undefined,
): DisplayedMealStatus {
  return uploadStatus === undefined || uploadStatus === "rejected" ? status : uploadStatus;
}

export function canChangeDish(status: DisplayedMealStatus): boolean {
  return status !== "waiting" && canApplyEvent(status, "dish_changed");
}

export function canSubmitClip(status: DisplayedMealStatus): boolean {
  return status !== "waiting" && canApplyEvent(status, "clip_submitted");
}
