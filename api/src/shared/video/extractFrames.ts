import { registerMediabunnyServer } from "@mediabunny/server";
import { VideoSampleSink, type EncodedPacket, type InputVideoTrack } from "mediabunny";
import { AV_LOG_QUIET, Log } from "node-av";
import type { Frame } from "./frame";
import { scaleSample } from "./scaleSample";
import { selectPackets } from "./selectPackets";
import { openVideoTrack } from "./videoTrack";

const DEFAULT_SHORT_SIDE_PIXELS = 256;
const DECODE_TIMEOUT_MS = 20_000;

registerMediabunnyServer({ hardwareContext: null });
// FFmpeg would write plain text between the JSON log lines. Its errors are still thrown.
Log.setLevel(AV_LOG_QUIET);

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
 * Decodes CLIP_FRAME_COUNT distinct, upright frames.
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
