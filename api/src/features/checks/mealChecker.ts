import type { CheckResult } from "@triplate/contract";
import type { Frame } from "../../shared/video/frame";

/** A feature vector of one clip. Vectors are comparable only when `modelId` is equal. */
export interface ClipEmbedding {
  modelId: string;
  vector: number[];
}

export interface MealCheckInput {
  frames: Frame[];
  dish: { id: string; name: string };
  /** Embeddings of this user's reviewer-approved clips of `dish`. */
  referenceEmbeddings: ClipEmbedding[];
}

export interface MealCheckOutput extends CheckResult {
  embedding: ClipEmbedding | null;
}

export interface MealChecker {
  checkMeal(input: MealCheckInput): Promise<MealCheckOutput>;
}
