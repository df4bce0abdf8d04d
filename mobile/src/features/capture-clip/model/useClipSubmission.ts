import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { enqueueClip } from "@/entities/clip";
import type { Meal } from "@/entities/meal";
import { useServices } from "@/shared/services";
import type { CapturedRecording } from "./useClipRecorder";

interface ClipSubmission {
  status: "idle" | "saving" | "error";
  submitClip: () => Promise<void>;
}

export function useClipSubmission({ date, slot, dishId }: Meal, recording: CapturedRecording): ClipSubmission {
  const { clipFiles } = useServices();
  const [status, setStatus] = useState<ClipSubmission["status"]>("idle");
  // A second tap can arrive before the render that disables the button.
  const isSubmitted = useRef(false);

  async function submitClip(): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    setStatus("saving");
    const { uri, capturedAt, durationMs } = recording;
    try {
      await enqueueClip(clipFiles, { id: randomUUID(), date, slot, dishId, capturedAt, durationMs }, uri);
    } catch {
      isSubmitted.current = false;
      setStatus("error");
    }
  }

  return { status, submitClip };
}
