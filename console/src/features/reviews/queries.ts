import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { CLIP_FRAME_COUNT, reviewQueueItemSchema, type ReviewDecision, type ReviewQueueItem } from "@triplate/contract";
import { sendAuthorizedRequest } from "../../shared/api";
import { getErrorMessage, getProblemCode } from "../../shared/problems";
import { QUEUE_POLL_INTERVAL_MS, removeQueueItem } from "../../shared/queryClient";

const REVIEWS_QUERY_KEY = ["reviews"];
const FRAME_RETRY_COUNT = 4;

export function useOpenReviewsQuery(): UseQueryResult<ReviewQueueItem[]> {
  return useQuery({
    queryKey: REVIEWS_QUERY_KEY,
    queryFn: async () =>
      reviewQueueItemSchema.array().parse(await sendAuthorizedRequest({ url: "/reviews?state=open" })),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}

// Media elements cannot send the Authorization header, so the files are fetched as blobs.
function fetchBlob(url: string): Promise<Blob> {
  return sendAuthorizedRequest<Blob>({ url, responseType: "blob" });
}

export function useClipVideoQuery(clipId: string): UseQueryResult<Blob> {
  return useQuery({
    queryKey: ["clip-video", clipId],
    queryFn: () => fetchBlob(`/clips/${clipId}/video`),
    staleTime: Infinity,
  });
}

export function useClipFramesQuery(clipId: string): UseQueryResult<Blob[]> {
  const frameUrls = Array.from({ length: CLIP_FRAME_COUNT }, (_, index) => `/clips/${clipId}/frames/${index}`);
  return useQuery({
    queryKey: ["clip-frames", clipId],
    queryFn: () => Promise.all(frameUrls.map(fetchBlob)),
    staleTime: Infinity,
    // The worker writes the frames shortly after the review is requested; until then they are 404.
    retry: FRAME_RETRY_COUNT,
  });
}

/** Calls `onResolved` once the review has left the queue, through this decision or an earlier one. */
export function useDecisionMutation(
  review: ReviewQueueItem,
  onResolved: (notice: string) => void,
): UseMutationResult<string, Error, ReviewDecision> {
  return useMutation({
    mutationFn: async (decision: ReviewDecision) => {
      try {
        await sendAuthorizedRequest({ method: "POST", url: `/reviews/${review.id}/decision`, data: decision });
        return `${review.dish.name} ${decision.state}.`;
      } catch (error) {
        const code = getProblemCode(error);
        if (code === "review_already_resolved" || code === "not_found") return getErrorMessage(error);
        throw error;
      }
    },
    onSuccess: async notice => {
      await removeQueueItem(REVIEWS_QUERY_KEY, review.id);
      onResolved(notice);
    },
  });
}
