import { eq, isNull } from "drizzle-orm";
import type { Database } from "../../shared/database";
import type { MediaStorage } from "../../shared/media";
import { getDirectoryKey } from "./mediaKeys";
import { mealClips } from "./models";

/** Deletes the clips whose meal was removed from the plan. Files go first, so that an interrupted run is repeated. */
export async function deleteOrphanedClips(database: Database, mediaStorage: MediaStorage): Promise<void> {
  for (const clip of await database.select().from(mealClips).where(isNull(mealClips.plannedMealId))) {
    await mediaStorage.deleteDirectory(getDirectoryKey(clip));
    await database.delete(mealClips).where(eq(mealClips.id, clip.id));
  }
}
