import { CLIP_FRAME_COUNT } from "@triplate/contract";
import type { Frame } from "../../../shared/video/frame";
import type { ClipEmbedding } from "../mealChecker";
import { createCrops } from "./crops";
import { computeFoodProbability, createDishProfile, EMPTY_PLATE_LABEL, scoreDish, type DishScore } from "./dishScores";
import { selectBestFrames, type FrameDefect } from "./frameQuality";
import { createInferenceSession, runModel } from "./inference";
import { readLabeledDishes, readModelMetadata, type ClassifierOptions } from "./modelFiles";
import { averageVectors, computeSoftmax, normalizeVector } from "./vectorMath";

/** The model's output for one clip. It does not depend on the planned dish or on the calibration. */
export interface ClipAnalysis {
  defect: FrameDefect | null;
  foodProbability: number;
  emptyPlateProbability: number;
  scoresByDishId: Map<string, DishScore>;
  /** Has unit length, so a dot product is a cosine similarity. */
  embedding: ClipEmbedding;
}

export interface ClipAnalyzer {
  analyzeClip(frames: Frame[]): Promise<ClipAnalysis>;
}

export async function createClipAnalyzer({
  modelsDirectory,
  catalogDirectory,
}: ClassifierOptions): Promise<ClipAnalyzer> {
  const { modelId, imageSize, labels } = await readModelMetadata(modelsDirectory);
  const profiles = (await readLabeledDishes(catalogDirectory)).map(dish => createDishProfile(dish, labels));
  const emptyPlateIndex = labels.findIndex(label => label.name === EMPTY_PLATE_LABEL);
  const session = await createInferenceSession(modelsDirectory);

  async function analyzeClip(frames: Frame[]): Promise<ClipAnalysis> {
    if (frames.length < CLIP_FRAME_COUNT) {
      throw new RangeError(`frames must have at least ${CLIP_FRAME_COUNT} elements, got ${frames.length}.`);
    }
    const selection = await selectBestFrames(frames);
    const { logits, embeddings } = await runModel(session, await createCrops(selection.frames, imageSize), imageSize);

    // Crops that show food outweigh crops that show mostly the table.
    const cropWeights = logits.map(cropLogits => computeFoodProbability(computeSoftmax(cropLogits), labels));
    const probabilities = computeSoftmax(averageVectors(logits, cropWeights));
    const foodProbability = computeFoodProbability(probabilities, labels);
    return {
      defect: selection.defect,
      foodProbability,
      emptyPlateProbability: probabilities[emptyPlateIndex] ?? 0,
      scoresByDishId: new Map(
        profiles.map(profile => [profile.dish.id, scoreDish(profile, probabilities, foodProbability)]),
      ),
      embedding: { modelId, vector: normalizeVector(averageVectors(embeddings, cropWeights)) },
    };
  }

  return { analyzeClip };
}
