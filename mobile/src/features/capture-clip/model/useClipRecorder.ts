import { CLIP_DURATION_MS, isClipDurationAccepted } from "@triplate/contract";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import { useIsForeground } from "@/shared/device";
import { useServices } from "@/shared/services";
import { applyTimeout, TimeoutError } from "@/shared/timeout";
import type { CameraRecorder, Recording } from "@/shared/video";

const CAMERA_START_TIMEOUT_MS = 10_000;
const RECORDING_TIMEOUT_MS = CLIP_DURATION_MS + 5000;

export interface CapturedRecording extends Recording {
  capturedAt: string;
}

type RecorderStatus = "starting" | "ready" | "recording" | "releasedEarly" | "interrupted" | "error";

interface RecordingAttempt {
  stopController: AbortController;
  /** Undefined while the attempt waits for the previous recording to settle. */
  startTime?: number;
}

interface ClipRecorder {
  status: RecorderStatus;
  startRecording: () => void;
  handleRelease: () => void;
  handleCameraReady: () => void;
  handleCameraError: () => void;
}

export function useClipRecorder(
  cameraRef: RefObject<CameraRecorder | null>,
  onRecorded: (recording: CapturedRecording) => void,
): ClipRecorder {
  const { clipFiles, clock } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<RecorderStatus>("starting");
  const activeAttempt = useRef<RecordingAttempt>(undefined);
  const lastRecording = useRef(Promise.resolve());

  const cancelAttempt = useCallback((nextStatus: RecorderStatus): void => {
    if (!activeAttempt.current) return;
    activeAttempt.current.stopController.abort();
    activeAttempt.current = undefined;
    setStatus(nextStatus);
    void notificationAsync(NotificationFeedbackType.Warning);
  }, []);

  async function runAttempt(attempt: RecordingAttempt): Promise<void> {
    const { signal } = attempt.stopController;
    if (signal.aborted || !cameraRef.current) return;
    const capturedAt = clock.getCurrentTime().toISOString();
    attempt.startTime = Date.now();
    setStatus("recording");

    try {
      const recording = await applyTimeout(cameraRef.current.recordClip(signal), RECORDING_TIMEOUT_MS);
      // When the system takes the camera away, the recording resolves with a short file.
      if (!signal.aborted && !isClipDurationAccepted(recording.durationMs)) cancelAttempt("interrupted");
      if (signal.aborted) return await clipFiles.deleteTemporaryFile(recording.uri);
      activeAttempt.current = undefined;
      void notificationAsync(NotificationFeedbackType.Success);
      onRecorded({ ...recording, capturedAt });
    } catch (error) {
      // A recording that is stopped before its first frame rejects, although the camera still works.
      if (!signal.aborted || error instanceof TimeoutError) handleCameraError();
    }
  }

  function startRecording(): void {
    if (status === "starting" || activeAttempt.current) return;
    const attempt = { stopController: new AbortController() };
    activeAttempt.current = attempt;
    // A cancelled recording takes a moment to stop, and the camera cannot start another until it has.
    lastRecording.current = lastRecording.current.then(() => runAttempt(attempt));
  }

  // The camera starts after the countdown does, so it is still recording when the user sees a full ring and lets go.
  function handleRelease(): void {
    const startTime = activeAttempt.current?.startTime;
    const isCountdownComplete = startTime !== undefined && Date.now() - startTime >= CLIP_DURATION_MS;
    if (!isCountdownComplete) cancelAttempt("releasedEarly");
  }

  // Android reports this again whenever the camera reopens.
  function handleCameraReady(): void {
    setStatus(currentStatus => (currentStatus === "starting" ? "ready" : currentStatus));
  }

  function handleCameraError(): void {
    cancelAttempt("error");
    setStatus("error");
  }

  // The cleanup runs when the app leaves the foreground, as it does for a phone call, and when the screen closes.
  useEffect(() => {
    if (isForeground) return () => cancelAttempt("interrupted");
  }, [isForeground, cancelAttempt]);

  useEffect(() => {
    if (status !== "starting" || !isForeground) return;
    const timer = setTimeout(() => setStatus("error"), CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isForeground]);

  return { status, startRecording, handleRelease, handleCameraReady, handleCameraError };
}
