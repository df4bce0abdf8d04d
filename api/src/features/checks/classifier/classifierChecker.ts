import type { MealChecker, MealCheckInput, MealCheckOutput } from "../mealChecker";
import { createClipAnalyzer } from "./clipAnalyzer";
import { evaluateClip } from "./evaluateClip";
import { readCalibration, type ClassifierOptions } from "./modelFiles";

/** Inference blocks the event loop, so only the worker process may create this checker. */
export async function createClassifierChecker(options: ClassifierOptions): Promise<MealChecker> {
  const calibration = await readCalibration(options.modelsDirectory);
  const analyzer = await createClipAnalyzer(options);

  return {
    async checkMeal({ frames, ...target }: MealCheckInput): Promise<MealCheckOutput> {
      const analysis = await analyzer.analyzeClip(frames);
      return { ...evaluateClip(analysis, target, calibration), embedding: analysis.embedding };
    },
  };
}
