import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { resetUploadRetries, useUploadActivity, type MealClip } from "@/entities/clip";
import { useApiClient } from "@/shared/api";
import { useIsForeground, useIsOnline } from "@/shared/device";
import { useServices } from "@/shared/services";
import { uploadClip } from "./uploadClip";

/** The delay before the next attempt, indexed by the number of failures. After the last one the clip stays queued. */
const ATTEMPT_DELAYS_MS = [0, 2000, 8000, 30_000];

/** Uploads a queued clip while online. A reconnect or a return to the foreground restarts the schedule. */
export function useUploadSchedule(clip: MealClip): void {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { videoCompressor, clipFiles } = useServices();
  const { isInFlight, failureCount } = useUploadActivity(clip.id);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) resetUploadRetries(clip.id);
  }, [clip.id, isOnline, isForeground]);

  useEffect(() => {
    const delayMs = ATTEMPT_DELAYS_MS[failureCount];
    if (!isOnline || isInFlight || delayMs === undefined) return;
    const timer = setTimeout(() => void uploadClip({ api, queryClient, videoCompressor, clipFiles }, clip), delayMs);
    return () => clearTimeout(timer);
  }, [api, queryClient, videoCompressor, clipFiles, clip, isOnline, isInFlight, failureCount]);
}
