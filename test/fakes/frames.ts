import sharp from "sharp";
import type { Frame } from "../../api/src/shared/video/frame";

const SQUARE_SIZE_PIXELS = 48;

export function createUniformFrame(rgb: number[], width = 256, height = 455): Frame {
  return { data: Buffer.alloc(width * height * 3, Buffer.from(rgb)), width, height };
}

export async function createCheckerboardFrame({ brightness = 220, blurSigma = 0 } = {}): Promise<Frame> {
  const { data, width, height } = createUniformFrame([0, 0, 0]);
  for (let index = 0; index < width * height; index++) {
    const squareIndex =
      Math.floor((index % width) / SQUARE_SIZE_PIXELS) + Math.floor(index / width / SQUARE_SIZE_PIXELS);
    data.fill((squareIndex % 2) * brightness, index * 3, index * 3 + 3);
  }
  const image = sharp(data, { raw: { width, height, channels: 3 } });
  return { data: await image.blur(blurSigma || false).toBuffer(), width, height };
}
