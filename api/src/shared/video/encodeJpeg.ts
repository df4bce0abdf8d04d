import sharp from "sharp";
import type { Frame } from "./frame";

export function encodeJpeg({ data, width, height }: Frame, maxShortSidePixels?: number): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .resize(maxShortSidePixels, maxShortSidePixels, { fit: "outside", withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}
