import { BufferTarget, Conversion, Mp4OutputFormat, Output } from "mediabunny";
import { openVideoTrack } from "./videoTrack";

/** Copies the primary video track into a new MP4, without decoding. Audio and metadata tags (location) are dropped. */
export async function remuxVideo(video: Buffer): Promise<Buffer> {
  const { input } = await openVideoTrack(video);
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat({ fastStart: "in-memory" }), target }),
    tracks: "primary",
    audio: { discard: true },
    tags: {},
    copy: { mode: "forced" },
  });
  await conversion.execute();
  return Buffer.from(target.buffer!);
}
