import type { CheckResult, ReviewQueueItem } from "@triplate/contract";
import type { ReactElement } from "react";
import { getErrorMessage } from "../../shared/problems";
import { ClipViewer } from "./ClipViewer";
import { DecisionControls } from "./DecisionControls";
import { useClipVideoQuery, useDecisionMutation } from "./queries";

const VERDICT_LABELS: Record<CheckResult["verdict"], string> = {
  match: "Weak match",
  no_match: "No match",
  unclear: "Unclear",
};

interface ReviewDetailProps {
  review: ReviewQueueItem;
  onResolved: (notice: string) => void;
}

export function ReviewDetail({ review, onResolved }: ReviewDetailProps): ReactElement {
  const videoQuery = useClipVideoQuery(review.clipId);
  const decisionMutation = useDecisionMutation(review, onResolved);
  const { dish, check } = review;

  return (
    <>
      <ClipViewer clipId={review.clipId} videoQuery={videoQuery} />
      <div className="review-summary card">
        <div className="planned-dish">
          <img src={dish.photoUrl} alt="" width={96} height={96} />
          <div>
            <p className="caption">Planned dish</p>
            <h1>{dish.name}</h1>
            <p className="caption">Picture is illustrative</p>
          </div>
        </div>
        <section className="stack">
          <h2 className="caption">Automated check – can be wrong</h2>
          <p>
            <span className="badge">{VERDICT_LABELS[check.verdict]}</span>{" "}
            <span className="caption">{Math.round(check.confidence * 100)}% match score</span>
          </p>
          <p>{check.reason}</p>
        </section>
        <section className="stack">
          <h2 className="review-standard">Approve if this could be the dish.</h2>
          <p className="muted">Home cooking rarely looks like the picture.</p>
          <DecisionControls
            isEnabled={videoQuery.isFetched && !decisionMutation.isPending}
            onDecide={decisionMutation.mutate}
          />
          {decisionMutation.isError && (
            <p className="error" role="alert">
              {getErrorMessage(decisionMutation.error)}
            </p>
          )}
        </section>
      </div>
    </>
  );
}
