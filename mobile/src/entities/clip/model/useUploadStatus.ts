import type { LocalDate, MealSlot } from "@triplate/contract";
import { useIsOnline } from "@/shared/device";
import { useUnsentClip } from "./clipStore";
import { useUploadActivity } from "./uploadActivityStore";

/** `uploading` and `waiting` replace the server's status and lock the dish. `rejected` does neither. */
export type UploadStatus = "uploading" | "waiting" | "rejected";

/** Returns undefined when the slot has no queued or rejected clip. */
export function useUploadStatus(date: LocalDate, slot: MealSlot): UploadStatus | undefined {
  const clip = useUnsentClip({ date, slot });
  const { isInFlight, failureCount } = useUploadActivity(clip?.id);
  const isOnline = useIsOnline();

  if (!clip) return undefined;
  if (clip.uploadState === "error") return "rejected";
  return isOnline && (isInFlight || failureCount === 0) ? "uploading" : "waiting";
}
