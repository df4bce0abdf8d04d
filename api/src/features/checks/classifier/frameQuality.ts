import type { Frame } from "../../../shared/video/frame";
import { cropFrame } from "./crops";
import { computeDotProduct, computeMean } from "./vectorMath";

const SAMPLE_SIZE = 96;
const HIGHLIGHT_QUANTILE = 0.98;
const MIN_HIGHLIGHT_LUMA = 32;
const MIN_SHARPNESS = 0.12;

export type FrameDefect = "too_dark" | "too_blurred";

export interface FrameSelection {
  frames: Frame[];
  /** Set only when every frame has a defect. */
  defect: FrameDefect | null;
}

function convertToLuma(rgb: Buffer): Uint8Array {
  return new Uint8Array(rgb.length / 3).map(
    (_, index) => 0.299 * rgb[index * 3]! + 0.587 * rgb[index * 3 + 1]! + 0.114 * rgb[index * 3 + 2]!,
  );
}

function computeStandardDeviation(values: number[]): number {
  const mean = computeMean(values);
  const deviations = values.map(value => value - mean);
  return Math.sqrt(computeDotProduct(deviations, deviations) / values.length);
}

/** Edge strength relative to contrast, so that exposure does not affect it. A uniform frame gives 1. */
function measureSharpness(luma: Uint8Array): number {
  const centres: number[] = [];
  const laplacians: number[] = [];
  for (let row = 1; row < SAMPLE_SIZE - 1; row++) {
    for (let column = 1; column < SAMPLE_SIZE - 1; column++) {
      const index = row * SAMPLE_SIZE + column;
      const neighbourSum =
        luma[index - 1]! + luma[index + 1]! + luma[index - SAMPLE_SIZE]! + luma[index + SAMPLE_SIZE]!;
      centres.push(luma[index]!);
      laplacians.push(neighbourSum - 4 * luma[index]!);
    }
  }
  return (computeStandardDeviation(laplacians) + 1) / (computeStandardDeviation(centres) + 1);
}

async function detectFrameDefect(frame: Frame): Promise<FrameDefect | null> {
  const luma = convertToLuma(await cropFrame(frame, { scale: 1, isMirrored: false }, SAMPLE_SIZE));
  const highlightLuma = luma.toSorted()[Math.floor(luma.length * HIGHLIGHT_QUANTILE)]!;
  if (highlightLuma < MIN_HIGHLIGHT_LUMA) return "too_dark";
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
