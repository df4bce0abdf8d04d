import type { ReviewQueueItem } from "@triplate/contract";
import type { ReactElement } from "react";
import { formatWaitingTime } from "../../shared/formatWaitingTime";
import { useShortcut } from "./useShortcut";

interface ReviewQueueProps {
  reviews: ReviewQueueItem[];
  selectedId: string;
  currentTimeMs: number;
  onSelect: (review: ReviewQueueItem) => void;
}

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "nearest", inline: "nearest" });
}

export function ReviewQueue({ reviews, selectedId, currentTimeMs, onSelect }: ReviewQueueProps): ReactElement {
  function moveSelection(offset: number): void {
    const review = reviews[reviews.findIndex(({ id }) => id === selectedId) + offset];
    if (review) onSelect(review);
  }

  useShortcut("j", () => moveSelection(1));
  useShortcut("k", () => moveSelection(-1));

  return (
    <nav className="review-queue stack" aria-label="Open reviews">
      <p className="caption">
        Oldest first · <kbd>J</kbd> next · <kbd>K</kbd> previous
      </p>
      <ol>
        {reviews.map(review => (
          <li key={review.id} ref={review.id === selectedId ? scrollToElement : undefined}>
            <button type="button" aria-current={review.id === selectedId} onClick={() => onSelect(review)}>
              <img src={review.dish.photoUrl} alt="" width={44} height={44} loading="lazy" />
              <strong>{review.dish.name}</strong>
              <span className="caption">{formatWaitingTime(review.createdAt, currentTimeMs)}</span>
            </button>
          </li>
        ))}
      </ol>
    </nav>
  );
}
