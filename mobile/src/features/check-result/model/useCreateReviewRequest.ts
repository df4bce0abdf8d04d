import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { reviewRequestSchema, type ReviewCreation } from "@triplate/contract";
import type { AxiosInstance } from "axios";
import { updateCachedMeal } from "@/entities/meal";
import { getErrorMessage, hasProblemCode, invalidateProgressQueries, useApiClient } from "@/shared/api";
import { showToast } from "@/shared/ui";
import type { ServerResult } from "./useMealResult";

async function createReviewRequest(api: AxiosInstance, reviewCreation: ReviewCreation): Promise<void> {
  try {
    reviewRequestSchema.parse((await api.post("/reviews", reviewCreation)).data);
  } catch (error) {
    // Another phone, or a request whose response was lost, has already put the meal under review.
    if (!hasProblemCode(error, "review_already_open")) throw error;
    showToast(getErrorMessage(error));
  }
}

export function useCreateReviewRequest({ mealId, clip }: ServerResult): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createReviewRequest(api, { plannedMealId: mealId, clipId: clip.id }),
    onSuccess: () => updateCachedMeal(queryClient, mealId, { status: "under_review" }),
    onError: () => void invalidateProgressQueries(queryClient),
  });
}
