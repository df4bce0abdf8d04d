import { create } from "zustand";

/** The in-memory state of a queued clip's upload. */
interface UploadActivity {
  isInFlight: boolean;
  /** The fraction of the request body that has been sent, from 0 to 1. */
  progress: number;
  failureCount: number;
}

const INITIAL_ACTIVITY: UploadActivity = { isInFlight: false, progress: 0, failureCount: 0 };

const useUploadActivityStore = create<Record<string, UploadActivity>>()(() => ({}));

export function getUploadActivity(clipId: string): UploadActivity {
  return useUploadActivityStore.getState()[clipId] ?? INITIAL_ACTIVITY;
}

export function updateUploadActivity(clipId: string, changes: Partial<UploadActivity>): void {
  useUploadActivityStore.setState({ [clipId]: { ...getUploadActivity(clipId), ...changes } });
}

/** Restarts the retry schedule, whose first attempt has no delay. */
export function resetUploadRetries(clipId: string): void {
  updateUploadActivity(clipId, { failureCount: 0 });
}

export function useUploadActivity(clipId: string | undefined): UploadActivity {
  return useUploadActivityStore(activities => (clipId && activities[clipId]) || INITIAL_ACTIVITY);
}
