import type { Frame } from "../../../shared/video/frame";
import { cropFrame } from "./crops";

const SAMPLE_SIZE = 96;
const MIN_BRIGHT_FRACTION = 0.02;
const MIN_BRIGHT_LUMA = 32;
const MIN_SHARPNESS = 0.15;

export type FrameDefect = "too_dark" | "too_blurred";

export interface FrameSelection {
  frames: Frame[];
  /** Set only when every frame has a defect. */
  defect: FrameDefect | null;
}

function convertToLuma(rgb: Buffer): Uint8Array {
  const luma = new Uint8Array(rgb.length / 3);
  for (let index = 0; index < luma.length; index++) {
    luma[index] = 0.299 * rgb[index * 3]! + 0.587 * rgb[index * 3 + 1]! + 0.114 * rgb[index * 3 + 2]!;
  }
  return luma;
}

function measureBrightFraction(luma: Uint8Array): number {
  return luma.reduce((count, value) => count + Number(value >= MIN_BRIGHT_LUMA), 0) / luma.length;
}

/** Edge strength relative to contrast, so that exposure does not affect it. A uniform frame gives 1. */
function measureSharpness(luma: Uint8Array): number {
  const meanLuma = luma.reduce((total, value) => total + value, 0) / luma.length;
  // Both sums start at one gray level per pixel, which avoids a division by zero.
  let edgeEnergy = luma.length;
  let contrastEnergy = luma.length;
  for (let row = 1; row < SAMPLE_SIZE - 1; row++) {
    for (let column = 1; column < SAMPLE_SIZE - 1; column++) {
      const index = row * SAMPLE_SIZE + column;
      const neighborSum = luma[index - 1]! + luma[index + 1]! + luma[index - SAMPLE_SIZE]! + luma[index + SAMPLE_SIZE]!;
      edgeEnergy += (neighborSum - 4 * luma[index]!) ** 2;
      contrastEnergy += (luma[index]! - meanLuma) ** 2;
    }
  }
  return Math.sqrt(edgeEnergy / contrastEnergy);
}

async function detectFrameDefect(frame: Frame): Promise<FrameDefect | null> {
  const luma = convertToLuma(await cropFrame(frame, { scale: 1, isMirrored: false }, SAMPLE_SIZE));
  if (measureBrightFraction(luma) < MIN_BRIGHT_FRACTION) return "too_dark";
  return measureSharpness(luma) < MIN_SHARPNESS ? "too_blurred" : null;
}

/** Keeps the frames without a defect; if there are none, the blurred ones; otherwise the dark ones. */
export async function selectBestFrames(frames: Frame[]): Promise<FrameSelection> {
  const defects = await Promise.all(frames.map(detectFrameDefect));
  for (const defect of [null, "too_blurred"] as const) {
    if (defects.includes(defect)) return { frames: frames.filter((_, index) => defects[index] === defect), defect };
  }
  return { frames, defect: "too_dark" };
}
