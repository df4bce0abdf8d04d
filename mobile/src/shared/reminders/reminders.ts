import type { MealSlot } from "@triplate/contract";
import type { PermissionAdapter } from "../device";
import type { MealSlotParams } from "../navigation";

/** The time (HH:mm) of each slot whose reminder is on. */
export type ReminderTimes = Partial<Record<MealSlot, string>>;

export interface QueuedUpload extends MealSlotParams {
  capturedAt: string;
  closesAt: string;
}

export interface Reminders extends PermissionAdapter {
  /** Replaces the meal reminders. The meals in `skipDone` get none. */
  schedule(times: ReminderTimes, timeZone: string, skipDone: MealSlotParams[]): Promise<void>;
  /** Replaces the warnings about clips that have not been uploaded. `uploads` is ordered oldest first. */
  scheduleUploadWarnings(uploads: QueuedUpload[]): Promise<void>;
  /** Removes reminders and upload warnings, both pending and delivered. */
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (meal: MealSlotParams) => void): () => void;
}
