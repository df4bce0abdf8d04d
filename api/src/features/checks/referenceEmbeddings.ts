import { and, desc, eq } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { mealClips, type ClipRow } from "../clips";
import type { ClipEmbedding } from "./mealChecker";
import { clipEmbeddings, mealChecks } from "./models";

export const MAX_REFERENCE_COUNT = 5;

/** Lists the embeddings of the latest reviewer-approved clips that have the user and the dish of `clip`. */
export function listReferenceEmbeddings(database: Database, clip: ClipRow): Promise<ClipEmbedding[]> {
  return database
    .select({ modelId: clipEmbeddings.modelId, vector: clipEmbeddings.vector })
    .from(mealClips)
    .innerJoin(mealChecks, eq(mealChecks.clipId, mealClips.id))
    .innerJoin(clipEmbeddings, eq(clipEmbeddings.clipId, mealClips.id))
    .where(
      and(
        eq(mealClips.userId, clip.userId),
        eq(mealClips.dishId, clip.dishId),
        eq(mealChecks.source, "reviewer"),
        eq(mealChecks.verdict, "match"),
      ),
    )
    .orderBy(desc(mealChecks.createdAt))
    .limit(MAX_REFERENCE_COUNT);
}
