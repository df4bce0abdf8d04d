import path from "node:path";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { MODEL_FILE_NAME } from "./modelFiles";

/** One row per crop. */
export interface ModelOutput {
  logits: number[][];
  embeddings: number[][];
}

export function createInferenceSession(modelsDirectory: string): Promise<InferenceSession> {
  // One thread is enough for this model, and leaves the other cores to the API.
  return InferenceSession.create(path.join(modelsDirectory, MODEL_FILE_NAME), { intraOpNumThreads: 1 });
}

/** Converts packed 8-bit RGB crops to planar floats in [0, 1]. The model applies auto-contrast itself. */
function createInputTensor(crops: Buffer[], size: number): Tensor {
  const values = new Float32Array(crops.length * 3 * size * size);
  let outputIndex = 0;
  for (const crop of crops) {
    for (let channel = 0; channel < 3; channel++) {
      for (let index = channel; index < crop.length; index += 3) values[outputIndex++] = crop[index]! / 255;
    }
  }
  return new Tensor("float32", values, [crops.length, 3, size, size]);
}

function splitIntoRows(matrix: Tensor): number[][] {
  const [rowCount, columnCount] = matrix.dims as [number, number];
  const values = Array.from(matrix.data as Float32Array);
  return Array.from({ length: rowCount }, (_, row) => values.slice(row * columnCount, (row + 1) * columnCount));
}

export async function runModel(session: InferenceSession, crops: Buffer[], size: number): Promise<ModelOutput> {
  const { logits, embedding } = await session.run({ images: createInputTensor(crops, size) });
  return { logits: splitIntoRows(logits!), embeddings: splitIntoRows(embedding!) };
}
