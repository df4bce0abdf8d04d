import { isClipDurationAccepted, MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from "@triplate/contract";
import { ProblemError } from "../../shared/problem";
import { probeVideo, remuxVideo, VideoLimitError } from "../../shared/video";

interface PreparedVideo {
  video: Buffer;
  durationMs: number;
}

function throwVideoProblem(error: Error): never {
  if (error instanceof VideoLimitError) throw new ProblemError("video_limit_exceeded", error.message);
  throw new ProblemError("undecodable_video", `file must be an MP4, QuickTime or WebM video. ${error.message}`);
}

/** Validates an uploaded file and returns the video to store. */
export async function prepareVideo(file: Buffer): Promise<PreparedVideo> {
  const { durationMs } = await probeVideo(file).catch(throwVideoProblem);
  if (!isClipDurationAccepted(durationMs)) {
    throw new ProblemError(
      "duration_out_of_range",
      `video track duration must be between ${MIN_CLIP_DURATION_MS} and ${MAX_CLIP_DURATION_MS} ms, got ${durationMs} ms`,
    );
  }
  return { video: await remuxVideo(file).catch(throwVideoProblem), durationMs };
}
