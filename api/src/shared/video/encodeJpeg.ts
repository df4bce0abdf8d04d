import sharp from "sharp";
import type { Frame } from "./frame";

export function encodeJpeg({ data, width, height }: Frame): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg()
    .toBuffer();
}
