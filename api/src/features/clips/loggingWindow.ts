import { addMinutes } from "date-fns/addMinutes";
import { subMinutes } from "date-fns/subMinutes";
import { ProblemError } from "../../shared/problem";

const MAX_CLOCK_SKEW_MINUTES = 5;

interface ClipTimes {
  /** On the phone's clock. */
  capturedAt: Date;
  /** On the server's clock. */
  uploadStartedAt: Date;
}

function createWindowError(name: keyof ClipTimes, time: Date, from: Date, to: Date): ProblemError {
  return new ProblemError(
    "window_closed",
    `${name} must be between ${from.toISOString()} and ${to.toISOString()}, got ${time.toISOString()}`,
  );
}

/** Throws `window_closed` unless the clip was captured, and its upload began, while its date was open. */
export function assertWithinLoggingWindow(
  { opensAt, closesAt }: { opensAt: Date; closesAt: Date },
  { capturedAt, uploadStartedAt }: ClipTimes,
): void {
  if (uploadStartedAt < opensAt || uploadStartedAt >= closesAt) {
    throw createWindowError("uploadStartedAt", uploadStartedAt, opensAt, closesAt);
  }
  const earliestCapture = subMinutes(opensAt, MAX_CLOCK_SKEW_MINUTES);
  const latestCapture = addMinutes(uploadStartedAt, MAX_CLOCK_SKEW_MINUTES);
  if (capturedAt < earliestCapture || capturedAt > latestCapture) {
    throw createWindowError("capturedAt", capturedAt, earliestCapture, latestCapture);
  }
}
