import { EncodedPacketSink, type InputVideoTrack, type VideoCodec } from "mediabunny";
import { isTruncatedMp4 } from "./isTruncatedMp4";
import { openVideoTrack } from "./videoTrack";

const SUPPORTED_CODECS: VideoCodec[] = ["avc", "hevc", "vp8", "vp9", "av1"];
const MAX_VIDEO_SIDE_PIXELS = 4096;
/** 3.5 s at 240 frames per second is 840 frames. */
const MAX_VIDEO_FRAME_COUNT = 900;

export class VideoLimitError extends Error {}

interface VideoMetadata {
  durationMs: number;
}

async function assertSupportedCodec(track: InputVideoTrack): Promise<void> {
  const codec = await track.getCodec();
  if (!codec || !SUPPORTED_CODECS.includes(codec)) {
    throw new Error(`Video codec must be one of ${SUPPORTED_CODECS.join(", ")}, got ${codec ?? "an unknown codec"}.`);
  }
}

async function assertResolutionLimit(track: InputVideoTrack): Promise<void> {
  const width = await track.getCodedWidth();
  const height = await track.getCodedHeight();
  if (Math.max(width, height) > MAX_VIDEO_SIDE_PIXELS) {
    throw new VideoLimitError(`width and height must be at most ${MAX_VIDEO_SIDE_PIXELS}, got ${width}x${height}`);
  }
}

async function assertFrameCountLimit(track: InputVideoTrack): Promise<void> {
  const { packetCount } = await track.computePacketStats(MAX_VIDEO_FRAME_COUNT + 1);
  if (packetCount > MAX_VIDEO_FRAME_COUNT) {
    throw new VideoLimitError(`frame count must be at most ${MAX_VIDEO_FRAME_COUNT}`);
  }
}

async function assertKeyframeExists(track: InputVideoTrack): Promise<void> {
  const keyframe = await new EncodedPacketSink(track).getFirstKeyPacket({ verifyKeyPackets: true });
  if (!keyframe) throw new Error("Video has no keyframe.");
}

/**
 * Validates and measures a video without decoding it.
 * Throws VideoLimitError if it exceeds a limit, and another error if it is malformed.
 */
export async function probeVideo(video: Buffer): Promise<VideoMetadata> {
  if (isTruncatedMp4(video)) throw new Error("Input is truncated.");
  const track = await openVideoTrack(video);
  await assertSupportedCodec(track);
  await assertResolutionLimit(track);
  await assertFrameCountLimit(track);
  await assertKeyframeExists(track);

  // An edit list hides the frames that have negative timestamps.
  const startSeconds = Math.max(0, await track.getFirstTimestamp());
  const endSeconds = await track.computeDuration();
  return { durationMs: Math.round((endSeconds - startSeconds) * 1000) };
}
