import { fireEvent, screen } from "@testing-library/react-native";
import { CLIP_DURATION_MS } from "@triplate/contract";
import { TODAY } from "../fake-api/fixtures";
import { RECORDING_START_LATENCY_MS } from "../mocks/expoCamera";
import { advanceTime, flushUpdates, pressButton } from "./interactions";

export const CAPTURE_URL = `/capture?date=${TODAY}&slot=breakfast`;
export const CHECK_RESULT_URL = `/check-result?date=${TODAY}&slot=breakfast`;
export const FULL_RECORDING_MS = RECORDING_START_LATENCY_MS + CLIP_DURATION_MS;
export const CHECK_POLL_INTERVAL_MS = 2000;
export const REVIEW_POLL_INTERVAL_MS = 10_000;

export async function fireRecordButtonEvent(eventName) {
  fireEvent(screen.getByRole("button", { name: "Hold to record" }), eventName);
  await flushUpdates();
}

export async function holdRecordButton(durationMs) {
  await fireRecordButtonEvent("pressIn");
  await advanceTime(durationMs);
}

export async function releaseRecordButton() {
  await fireRecordButtonEvent("pressOut");
}

export async function recordClip() {
  await holdRecordButton(FULL_RECORDING_MS);
}

export async function submitClip() {
  await recordClip();
  await pressButton("Submit");
}
