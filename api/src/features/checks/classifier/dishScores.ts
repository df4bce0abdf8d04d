import type { LabeledDish, ModelLabel } from "./modelFiles";
import { computeDotProduct, sumValues } from "./vectorMath";

export const EMPTY_PLATE_LABEL = "empty-plate";
const SIMILAR_LABEL_WEIGHT = 0.25;
const FOOD_EVIDENCE_WEIGHT = 5;
const SUFFICIENT_PHOTO_COUNT = 600;
const UNDERREPRESENTATION_WEIGHT = 0.2;

export interface DishProfile {
  dish: LabeledDish;
  /** How much each model label counts as this dish, from 0 to 1. */
  labelWeights: number[];
  /** The probability that the model gives the dish before it sees an image. */
  prior: number;
  /** Positive for a dish with few training photos, which the model recognizes less reliably. */
  scoreOffset: number;
}

export interface DishScore {
  dish: LabeledDish;
  probability: number;
  /** An uncalibrated log-likelihood ratio of this dish against any other image. */
  score: number;
}

function isMealLabel({ name }: ModelLabel): boolean {
  return !name.startsWith("no-food-") && name !== EMPTY_PLATE_LABEL && name !== "raw-produce";
}

export function computeFoodProbability(probabilities: number[], labels: ModelLabel[]): number {
  return sumValues(probabilities.filter((_, index) => isMealLabel(labels[index]!)));
}

function getLabelWeight(dish: LabeledDish, { name }: ModelLabel): number {
  if (dish.labels.includes(name)) return 1;
  return dish.similarLabels.includes(name) ? SIMILAR_LABEL_WEIGHT : 0;
}

export function createDishProfile(dish: LabeledDish, labels: ModelLabel[]): DishProfile {
  const unknownLabel = [...dish.labels, ...dish.similarLabels].find(name => !labels.some(label => label.name === name));
  if (unknownLabel)
    throw new Error(`Dish "${dish.id}" lists label "${unknownLabel}", which the model does not output.`);

  const labelWeights = labels.map(label => getLabelWeight(dish, label));
  // Training samples each label in proportion to the square root of its photo count.
  const samplingWeights = labels.map(label => Math.sqrt(label.photoCount));
  const prior = computeDotProduct(labelWeights, samplingWeights) / sumValues(samplingWeights);
  const photoCount = sumValues(labels.filter(label => dish.labels.includes(label.name)).map(label => label.photoCount));
  const scoreOffset = UNDERREPRESENTATION_WEIGHT * Math.max(0, Math.log(SUFFICIENT_PHOTO_COUNT / photoCount));
  return { dish, labelWeights, prior, scoreOffset };
}

export function scoreDish(profile: DishProfile, probabilities: number[], foodProbability: number): DishScore {
  const probability = computeDotProduct(profile.labelWeights, probabilities);
  const score =
    Math.log(probability / profile.prior) + FOOD_EVIDENCE_WEIGHT * Math.log(foodProbability) + profile.scoreOffset;
  return { dish: profile.dish, probability, score };
}
