import { CLIP_DURATION_MS } from "@triplate/contract";
import type { Recording } from "@/shared/video";

export function recordStream(stream: MediaStream, stopSignal: AbortSignal): Promise<Recording> {
  return new Promise((resolve, reject) => {
    const recorder = new MediaRecorder(stream);
    let startTimeMs = performance.now();

    recorder.onstart = (): void => {
      startTimeMs = performance.now();
      setTimeout(() => recorder.stop(), CLIP_DURATION_MS);
    };
    recorder.ondataavailable = ({ data }): void => {
      resolve({ uri: URL.createObjectURL(data), durationMs: Math.round(performance.now() - startTimeMs) });
    };
    recorder.onerror = reject;
    stopSignal.addEventListener("abort", () => recorder.stop());
    recorder.start();
  });
}
