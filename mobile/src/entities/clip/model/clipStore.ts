import { useShallow } from "zustand/react/shallow";
import { findMeal, type MealKey } from "@/entities/meal";
import { createAccountStore } from "@/shared/storage";
import type { ClipFiles } from "@/shared/video";

/** A clip that was recorded on this device. Its meal is identified by date and slot, which are known offline. */
export interface MealClip extends MealKey {
  /** Sent as `clipId`, which makes the upload idempotent. */
  id: string;
  dishId: string;
  capturedAt: string;
  durationMs: number;
  /** `uploading` is never persisted, so an upload that the process did not survive is still `queued`. */
  uploadState: "queued" | "uploaded" | "error";
  /** Why the clip was rejected, when `uploadState` is `error`. */
  errorCode?: string;
}

const useClipStore = createAccountStore<{ clips: MealClip[] }>("clips", () => ({ clips: [] }));

/** A slot has at most one clip that is queued or rejected. */
function findUnsentClip(clips: MealClip[], mealKey: MealKey): MealClip | undefined {
  const unsentClips = clips.filter(clip => clip.uploadState !== "uploaded");
  return findMeal(unsentClips, mealKey);
}

/** Saves the file before the record, so a queued clip always has its file. Replaces the slot's rejected clip. */
export async function enqueueClip(
  clipFiles: ClipFiles,
  clip: Omit<MealClip, "uploadState" | "errorCode">,
  sourceUri: string,
): Promise<void> {
  const rejectedClip = findUnsentClip(useClipStore.getState().clips, clip);
  if (rejectedClip) await discardClip(clipFiles, rejectedClip.id);
  await clipFiles.saveClip(clip.id, sourceUri);
  useClipStore.setState(({ clips }) => ({ clips: [...clips, { ...clip, uploadState: "queued" }] }));
}

export function updateClip(clipId: string, changes: Pick<MealClip, "uploadState" | "errorCode">): void {
  useClipStore.setState(({ clips }) => ({
    clips: clips.map(clip => (clip.id === clipId ? { ...clip, ...changes } : clip)),
  }));
}

export async function discardClip(clipFiles: ClipFiles, clipId: string): Promise<void> {
  useClipStore.setState(({ clips }) => ({ clips: clips.filter(clip => clip.id !== clipId) }));
  await clipFiles.deleteClip(clipId);
}

export function useClips(): MealClip[] {
  return useClipStore(state => state.clips);
}

export function useQueuedClips(): MealClip[] {
  return useClipStore(useShallow(state => state.clips.filter(clip => clip.uploadState === "queued")));
}

export function useUnsentClip(mealKey: MealKey): MealClip | undefined {
  return useClipStore(state => findUnsentClip(state.clips, mealKey));
}
