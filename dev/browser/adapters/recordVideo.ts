import { CLIP_DURATION_MS } from "@triplate/contract";
import { BufferTarget, CanvasSource, Output, WebMOutputFormat } from "mediabunny";
import type { Recording } from "@/shared/video";

const FRAME_DURATION_MS = 100;
const BITS_PER_SECOND = 2_500_000;

function waitUntil(timeMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, timeMs - performance.now()));
}

/** Frames get explicit timestamps, because the duration of MediaRecorder's output depends on the CPU load. */
export async function recordVideo(video: HTMLVideoElement, stopSignal: AbortSignal): Promise<Recording> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  const source = new CanvasSource(canvas, {
    codec: "vp9",
    bitrate: BITS_PER_SECOND,
    keyFrameInterval: 1,
    latencyMode: "realtime",
  });
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source, { frameRate: 1000 / FRAME_DURATION_MS });
  // A still image encodes to the same bytes every time, and the server rejects a file that it has already counted.
  output.setMetadataTags({ title: crypto.randomUUID() });
  await output.start();

  const startTimeMs = performance.now();
  let durationMs = 0;
  while (durationMs < CLIP_DURATION_MS && !stopSignal.aborted) {
    canvas.getContext("2d")?.drawImage(video, 0, 0);
    await source.add(durationMs / 1000, FRAME_DURATION_MS / 1000);
    durationMs += FRAME_DURATION_MS;
    await waitUntil(startTimeMs + durationMs);
  }

  await output.finalize();
  return { uri: URL.createObjectURL(new Blob([output.target.buffer!], { type: "video/webm" })), durationMs };
}
