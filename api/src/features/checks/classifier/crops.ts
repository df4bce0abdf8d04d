import sharp from "sharp";
import type { Frame } from "../../../shared/video/frame";

export interface CropSpec {
  /** The crop's side as a fraction of the frame's short side. */
  scale: number;
  isMirrored: boolean;
}

/** Each frame gets a wide crop and a tight one, for a distant plate. Varying them by frame averages out errors. */
const CROP_SPECS_BY_FRAME: CropSpec[][] = [
  [
    { scale: 1, isMirrored: false },
    { scale: 0.6, isMirrored: true },
  ],
  [
    { scale: 1, isMirrored: true },
    { scale: 0.7, isMirrored: false },
  ],
  [
    { scale: 0.85, isMirrored: false },
    { scale: 0.5, isMirrored: false },
  ],
];

/** Returns a centred square of `frame` as packed 8-bit RGB, `size` pixels a side. */
export function cropFrame(
  { data, width, height }: Frame,
  { scale, isMirrored }: CropSpec,
  size: number,
): Promise<Buffer> {
  const side = Math.ceil(Math.min(width, height) * scale);
  return sharp(data, { raw: { width, height, channels: 3 } })
    .extract({ left: Math.floor((width - side) / 2), top: Math.floor((height - side) / 2), width: side, height: side })
    .resize(size, size, { kernel: "cubic" })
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
