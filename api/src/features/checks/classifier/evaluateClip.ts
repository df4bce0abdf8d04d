import { MIN_PASSING_CONFIDENCE, type CheckResult } from "@triplate/contract";
import { createAutomatedResult } from "../automatedResult";
import type { MealCheckInput } from "../mealChecker";
import type { ClipAnalysis } from "./clipAnalyzer";
import { computeDishConfidence, computeReferenceConfidence } from "./confidence";
import type { DishScore } from "./dishScores";
import type { Calibration } from "./modelFiles";

const MIN_FOOD_PROBABILITY = 0.5;
const MIN_PROBABILITY_TO_NAME_DISH = 0.5;

type CheckTarget = Omit<MealCheckInput, "frames">;

function computeConfidence(analysis: ClipAnalysis, target: CheckTarget, calibration: Calibration): number {
  const dishScore = analysis.scoresByDishId.get(target.dish.id);
  if (!dishScore) throw new Error(`dish.id "${target.dish.id}" is not in the catalog.`);
  if (analysis.defect === "too_dark" || analysis.foodProbability < MIN_FOOD_PROBABILITY) return 0;

  return Math.max(
    computeDishConfidence(dishScore, calibration),
    computeReferenceConfidence(analysis.embedding, target.referenceEmbeddings, calibration),
  );
}

function findMostProbableDish({ scoresByDishId }: ClipAnalysis): DishScore {
  return [...scoresByDishId.values()].reduce((best, next) => (next.probability > best.probability ? next : best));
}

export function evaluateClip(analysis: ClipAnalysis, target: CheckTarget, calibration: Calibration): CheckResult {
  const confidence = computeConfidence(analysis, target, calibration);
  if (confidence >= MIN_PASSING_CONFIDENCE) return createAutomatedResult("matched", confidence);
  if (analysis.defect) return createAutomatedResult(analysis.defect, confidence);

  if (analysis.foodProbability < MIN_FOOD_PROBABILITY) {
    const isEmptyPlate = analysis.emptyPlateProbability > (1 - analysis.foodProbability) / 2;
    return createAutomatedResult(isEmptyPlate ? "empty_plate" : "no_food", confidence);
  }
  const { dish, probability } = findMostProbableDish(analysis);
  if (dish.id !== target.dish.id && probability >= MIN_PROBABILITY_TO_NAME_DISH) {
    return createAutomatedResult("different_dish", confidence, dish.name);
  }
  return createAutomatedResult("low_confidence", confidence);
}
