import "./reviews.css";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReviewQueueItem } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { QueryFallback } from "../../shared/QueryFallback";
import { StatusPanel } from "../../shared/StatusPanel";
import { ReviewDetail } from "./ReviewDetail";
import { ReviewQueue } from "./ReviewQueue";

export function ReviewsPage({ query }: { query: UseQueryResult<ReviewQueueItem[]> }): ReactElement {
  // The selection is a copy, so a poll never replaces the clip that the reviewer is about to decide.
  const [selectedReview, setSelectedReview] = useState<ReviewQueueItem>();
  const [lastResolution, setLastResolution] = useState<{ reviewId: string; notice: string }>();

  if (!query.data) return <QueryFallback query={query} />;

  const reviews = query.data.filter(review => review.id !== lastResolution?.reviewId);
  if (!selectedReview && reviews[0]) setSelectedReview(reviews[0]);

  function handleResolution(reviewId: string, notice: string): void {
    setLastResolution({ reviewId, notice });
    setSelectedReview(review => (review?.id === reviewId ? undefined : review));
  }

  return (
    <>
      {selectedReview ? (
        <div className="reviews">
          <ReviewQueue
            reviews={reviews}
            selectedId={selectedReview.id}
            currentTimeMs={query.dataUpdatedAt}
            onSelect={setSelectedReview}
          />
          <ReviewDetail
            key={selectedReview.id}
            review={selectedReview}
            onResolved={notice => handleResolution(selectedReview.id, notice)}
          />
        </div>
      ) : (
        <StatusPanel title="No reviews are waiting" message="New requests appear here by themselves." />
      )}
      <div role="status">
        {lastResolution && (
          <p key={lastResolution.reviewId} className="toast">
            {lastResolution.notice}
          </p>
        )}
      </div>
    </>
  );
}
