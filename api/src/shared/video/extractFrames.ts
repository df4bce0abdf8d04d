import { registerMediabunnyServer } from "@mediabunny/server";
import { CLIP_FRAME_COUNT } from "@triplate/contract";
import { EncodedPacketSink, VideoSampleSink, type EncodedPacket, type InputVideoTrack } from "mediabunny";
import type { Frame } from "./frame";
import { scaleSample } from "./scaleSample";
import { openVideoTrack } from "./videoTrack";

const DEFAULT_SHORT_SIDE_PIXELS = 256;
const DECODE_TIMEOUT_MS = 20_000;
/** A frame that is not a keyframe needs all frames before it decoded. This bounds that cost at high frame rates. */
const MAX_SEQUENTIAL_FRAME_COUNT = 90;

registerMediabunnyServer({ hardwareContext: null });

async function selectPackets(track: InputVideoTrack): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets(undefined, undefined, { metadataOnly: true })) {
    if (packet.timestamp >= 0) packets.push(packet);
  }
  if (packets.length < CLIP_FRAME_COUNT) {
    throw new Error(`Video must have at least ${CLIP_FRAME_COUNT} frames, got ${packets.length}.`);
  }
  packets.sort((a, b) => a.timestamp - b.timestamp);

  const keyframes = packets.filter(packet => packet.type === "key");
  const candidates = keyframes.length >= CLIP_FRAME_COUNT ? keyframes : packets.slice(0, MAX_SEQUENTIAL_FRAME_COUNT);
  const step = candidates.length / CLIP_FRAME_COUNT;
  return Array.from({ length: CLIP_FRAME_COUNT }, (_, index) => candidates[Math.floor(index * step)]!);
}

async function decodePackets(
  track: InputVideoTrack,
  packets: EncodedPacket[],
  shortSidePixels: number,
): Promise<Frame[]> {
  const frames: Frame[] = [];
  for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(packets.map(packet => packet.timestamp))) {
    if (!sample) throw new Error(`Decoder returned no sample at ${packets[frames.length]?.timestamp} s.`);
    frames.push(await scaleSample(sample, shortSidePixels).finally(() => sample.close()));
  }
  return frames;
}

/**
 * Decodes CLIP_FRAME_COUNT distinct, evenly spaced, upright frames: keyframes if the video has enough of them.
 * The decoder is native code that can crash the process, so the API process must not call this.
 */
export async function extractFrames(
  video: Buffer,
  shortSidePixels: number = DEFAULT_SHORT_SIDE_PIXELS,
): Promise<Frame[]> {
  const track = await openVideoTrack(video);
  // Disposing of the input makes the pending decode throw.
  const timeout = setTimeout(() => track.input.dispose(), DECODE_TIMEOUT_MS);
  try {
    const packets = await selectPackets(track);
    // Keyframes depend on no other frame, so each gets its own decoder and they run in parallel.
    const batches = packets.every(packet => packet.type === "key") ? packets.map(packet => [packet]) : [packets];
    return (await Promise.all(batches.map(batch => decodePackets(track, batch, shortSidePixels)))).flat();
  } finally {
    clearTimeout(timeout);
    track.input.dispose();
  }
}
