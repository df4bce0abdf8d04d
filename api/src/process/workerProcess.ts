import type { MealChecker } from "../features/checks/mealChecker";
import { createVisionChecker } from "../features/checks/vision";
import type { Config } from "../shared/config";
import { CATALOG_DIRECTORY, MODELS_DIRECTORY } from "../shared/paths";

export async function createMealChecker({ llm }: Config): Promise<MealChecker> {
  if (llm?.visionModel) return createVisionChecker({ baseUrl: llm.url, model: llm.visionModel });

  // The variable must be set before onnxruntime loads, hence the dynamic import.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const { createClassifierChecker } = await import("../features/checks/classifier");
  return createClassifierChecker({ modelsDirectory: MODELS_DIRECTORY, catalogDirectory: CATALOG_DIRECTORY });
}
