import type { ReviewDecision } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { RejectionForm } from "./RejectionForm";
import { useShortcut } from "./useShortcut";

interface DecisionControlsProps {
  isEnabled: boolean;
  onDecide: (decision: ReviewDecision) => void;
}

export function DecisionControls({ isEnabled, onDecide }: DecisionControlsProps): ReactElement {
  const [isRejecting, setIsRejecting] = useState(false);

  function approveReview(): void {
    onDecide({ state: "approved" });
  }

  useShortcut("a", approveReview, isEnabled && !isRejecting);
  useShortcut("r", () => setIsRejecting(true), isEnabled);

  if (isRejecting) {
    return (
      <RejectionForm
        isEnabled={isEnabled}
        onSubmit={reason => onDecide({ state: "rejected", reason })}
        onCancel={() => setIsRejecting(false)}
      />
    );
  }

  return (
    <div className="button-row">
      <button
        type="button"
        className="button secondary"
        aria-keyshortcuts="A"
        disabled={!isEnabled}
        onClick={approveReview}
      >
        Approve <kbd aria-hidden>A</kbd>
      </button>
      <button
        type="button"
        className="button"
        aria-keyshortcuts="R"
        disabled={!isEnabled}
        onClick={() => setIsRejecting(true)}
      >
        Reject <kbd aria-hidden>R</kbd>
      </button>
    </div>
  );
}
