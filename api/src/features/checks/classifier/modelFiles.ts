import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";

export const MODEL_FILE_NAME = "dish-classifier.onnx";
export const CALIBRATION_FILE_NAME = "calibration.json";

export interface ClassifierOptions {
  modelsDirectory: string;
  catalogDirectory: string;
}

const modelMetadataSchema = z.object({
  modelId: z.string(),
  imageSize: z.int().positive(),
  /** In the order of the model's logits. */
  labels: z.array(z.object({ name: z.string(), photoCount: z.int().positive() })),
});
export type ModelMetadata = z.infer<typeof modelMetadataSchema>;
export type ModelLabel = ModelMetadata["labels"][number];

const calibrationSchema = z.object({
  modelId: z.string(),
  /** The dish score at which confidence is MIN_PASSING_CONFIDENCE. */
  scoreThreshold: z.number(),
  /** Higher thresholds, by dish id, for dishes that would accept too many others. */
  scoreThresholdOverrides: z.record(z.string(), z.number()),
  scoreSlope: z.number().positive(),
  /** Element n is the cosine similarity that passes for a user with n + 1 reference embeddings. */
  similarityThresholds: z.array(z.number()).min(1),
  similaritySlope: z.number().positive(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

const dishLabelsSchema = z.object({ labels: z.array(z.string()).min(1), similarLabels: z.array(z.string()) });
const catalogDishSchema = z.object({ id: z.string(), name: z.string() });
export type LabeledDish = z.infer<typeof catalogDishSchema> & z.infer<typeof dishLabelsSchema>;

async function readJsonFile<T>(directory: string, fileName: string, schema: z.ZodType<T>): Promise<T> {
  const filePath = path.join(directory, fileName);
  const result = schema.safeParse(JSON.parse(await readFile(filePath, "utf8")));
  if (!result.success) throw new Error(`${filePath} is invalid: ${z.prettifyError(result.error)}`);
  return result.data;
}

export function readModelMetadata(modelsDirectory: string): Promise<ModelMetadata> {
  return readJsonFile(modelsDirectory, "dish-classifier.json", modelMetadataSchema);
}

export async function readCalibration(modelsDirectory: string): Promise<Calibration> {
  const { modelId } = await readModelMetadata(modelsDirectory);
  const calibration = await readJsonFile(modelsDirectory, CALIBRATION_FILE_NAME, calibrationSchema);
  if (calibration.modelId !== modelId) {
    throw new Error(
      `${CALIBRATION_FILE_NAME} has modelId ${calibration.modelId}, expected ${modelId}. Run "npm run calibrate".`,
    );
  }
  return calibration;
}

export async function readLabeledDishes(catalogDirectory: string): Promise<LabeledDish[]> {
  const dishes = await readJsonFile(catalogDirectory, "dishes.json", z.array(catalogDishSchema));
  const labelsByDishId = await readJsonFile(
    catalogDirectory,
    "dish-labels.json",
    z.record(z.string(), dishLabelsSchema),
  );
  return dishes.map(dish => {
    const dishLabels = labelsByDishId[dish.id];
    if (!dishLabels) throw new Error(`dish-labels.json has no entry for dish id "${dish.id}".`);
    return { ...dish, ...dishLabels };
  });
}
