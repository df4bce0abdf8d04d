import type { ReviewRequest } from "@triplate/contract";
import type { ReviewRow } from "./models";

export function serializeReview(review: ReviewRow): ReviewRequest {
  return { ...review, createdAt: review.createdAt.toISOString(), resolvedAt: review.resolvedAt?.toISOString() ?? null };
}
