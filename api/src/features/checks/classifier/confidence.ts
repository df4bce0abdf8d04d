import { MIN_PASSING_CONFIDENCE } from "@triplate/contract";
import type { ClipEmbedding } from "../mealChecker";
import type { DishScore } from "./dishScores";
import type { Calibration } from "./modelFiles";
import { computeDotProduct, computeSigmoid } from "./vectorMath";

const PASSING_LOG_ODDS = Math.log(MIN_PASSING_CONFIDENCE / (1 - MIN_PASSING_CONFIDENCE));

/** A logistic curve that equals MIN_PASSING_CONFIDENCE where `value` equals `threshold`. */
function calibrateValue(value: number, threshold: number, slope: number): number {
  return computeSigmoid(PASSING_LOG_ODDS + slope * (value - threshold));
}

export function computeDishConfidence({ dish, score }: DishScore, calibration: Calibration): number {
  const threshold = calibration.scoreThresholdOverrides[dish.id] ?? calibration.scoreThreshold;
  return calibrateValue(score, threshold, calibration.scoreSlope);
}

/** Each further reference is another chance for a wrong dish to match, so the threshold rises with their count. */
export function computeReferenceConfidence(
  embedding: ClipEmbedding,
  referenceEmbeddings: ClipEmbedding[],
  { similarityThresholds, similaritySlope }: Calibration,
): number {
  const similarities = referenceEmbeddings
    .filter(reference => reference.modelId === embedding.modelId)
    .slice(0, similarityThresholds.length)
    .map(reference => computeDotProduct(reference.vector, embedding.vector));
  if (similarities.length === 0) return 0;
  return calibrateValue(Math.max(...similarities), similarityThresholds[similarities.length - 1]!, similaritySlope);
}
