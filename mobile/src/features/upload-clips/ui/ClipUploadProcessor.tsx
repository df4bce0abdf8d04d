import type { ReactElement } from "react";
import { useQueuedClips, type MealClip } from "@/entities/clip";
import { useClipCleanup } from "../model/useClipCleanup";
import { useUploadSchedule } from "../model/useUploadSchedule";

/** Renders nothing. Each queued clip has its own schedule, so one that keeps failing never delays another. */
export function ClipUploadProcessor(): ReactElement[] {
  useClipCleanup();
  return useQueuedClips().map(clip => <UploadSchedule key={clip.id} clip={clip} />);
}

function UploadSchedule({ clip }: { clip: MealClip }): null {
  useUploadSchedule(clip);
  return null;
}
