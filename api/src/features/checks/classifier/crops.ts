import sharp from "sharp";
import type { Frame } from "../../../shared/video/frame";

interface CropSpec {
  /** The crop's side relative to the frame's short side. Above 1, it extends along the long side only. */
  scale: number;
  isMirrored?: boolean;
}

/** Each frame gets a wide crop, and a tight one for a distant plate. Varying them by frame averages out errors. */
const CROP_SPECS_BY_FRAME: CropSpec[][] = [
  [{ scale: 1 }, { scale: 0.6, isMirrored: true }],
  [{ scale: 1.35, isMirrored: true }, { scale: 0.75 }],
  [{ scale: 0.9, isMirrored: true }, { scale: 0.55 }],
];

/** Returns a centered crop of `frame` as packed 8-bit RGB, resized to `size` by `size` pixels. */
export function cropFrame(frame: Frame, { scale, isMirrored = false }: CropSpec, size: number): Promise<Buffer> {
  const side = Math.ceil(Math.min(frame.width, frame.height) * scale);
  const width = Math.min(frame.width, side);
  const height = Math.min(frame.height, side);
  return sharp(frame.data, { raw: { width: frame.width, height: frame.height, channels: 3 } })
    .extract({
      left: Math.floor((frame.width - width) / 2),
      top: Math.floor((frame.height - height) / 2),
      width,
      height,
    })
    .resize(size, size, { kernel: "cubic", fit: "fill" })
    .flop(isMirrored)
    .raw()
    .toBuffer();
}

export function createCrops(frames: Frame[], size: number): Promise<Buffer[]> {
  return Promise.all(
    frames.flatMap((frame, index) =>
      CROP_SPECS_BY_FRAME[index % CROP_SPECS_BY_FRAME.length]!.map(spec => cropFrame(frame, spec, size)),
    ),
  );
}
