import type { QueryClient } from "@tanstack/react-query";
import { clipUploadResponseSchema } from "@triplate/contract";
import type { AxiosInstance } from "axios";
import { getUploadActivity, updateClip, updateUploadActivity, type MealClip } from "@/entities/clip";
import { fetchPlan, findMeal, syncPlanEdits, updateCachedMeal } from "@/entities/meal";
import { invalidateProgressQueries } from "@/shared/api";
import type { AppServices } from "@/shared/services";
import { ClipRejectedError, getRejectionCode } from "./clipRejection";
import { compressClip } from "./compressClip";

/** On Android the timeout includes sending the body, so it allows for a slow connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadDependencies extends Pick<AppServices, "videoCompressor" | "clipFiles"> {
  api: AxiosInstance;
  queryClient: QueryClient;
}

// The id comes from the server, not the cache: another phone may have created or changed the slot's meal.
async function resolveMealId({ api, queryClient }: UploadDependencies, clip: MealClip): Promise<string> {
  await syncPlanEdits(api, queryClient);
  const meal = findMeal(await fetchPlan(api, { from: clip.date, to: clip.date }), clip);
  if (meal?.dishId !== clip.dishId) {
    throw new ClipRejectedError("dish_mismatch", `Expected dishId ${clip.dishId}, got ${meal?.dishId}`);
  }
  return meal.id;
}

async function postClip(dependencies: UploadDependencies, clip: MealClip, plannedMealId: string): Promise<void> {
  const { api, clipFiles } = dependencies;
  const sourceUri = await clipFiles.getClipUri(clip.id);
  if (!sourceUri) throw new ClipRejectedError("file_missing", `No file is saved for clipId ${clip.id}`);
  const uploadUri = await compressClip(dependencies, sourceUri);

  try {
    const formData = new FormData();
    formData.append("plannedMealId", plannedMealId);
    formData.append("capturedAt", clip.capturedAt);
    formData.append("durationMs", String(clip.durationMs));
    formData.append("clipId", clip.id);
    await clipFiles.appendFilePart(formData, "file", uploadUri);
    const response = await api.post("/clips", formData, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => updateUploadActivity(clip.id, { progress }),
    });
    // A captive portal also answers 200, which must not mark the clip as uploaded.
    clipUploadResponseSchema.parse(response.data);
  } finally {
    if (uploadUri !== sourceUri) await clipFiles.deleteTemporaryFile(uploadUri);
  }
}

/** Makes one attempt and records its outcome in the stores. It never rejects. */
export async function uploadClip(dependencies: UploadDependencies, clip: MealClip): Promise<void> {
  const { queryClient } = dependencies;
  updateUploadActivity(clip.id, { isInFlight: true, progress: 0 });
  try {
    const mealId = await resolveMealId(dependencies, clip);
    await postClip(dependencies, clip, mealId);
    updateCachedMeal(queryClient, mealId, {
      status: "checking",
      latestClip: { id: clip.id, check: null, review: null },
    });
    updateClip(clip.id, { uploadState: "uploaded" });
  } catch (error) {
    const errorCode = getRejectionCode(error);
    if (errorCode) {
      updateClip(clip.id, { uploadState: "error", errorCode });
      void invalidateProgressQueries(queryClient);
    } else {
      updateUploadActivity(clip.id, { failureCount: getUploadActivity(clip.id).failureCount + 1 });
    }
  } finally {
    updateUploadActivity(clip.id, { isInFlight: false });
  }
}
