import { MAX_REVIEW_REASON_LENGTH } from "@triplate/contract";
import { useRef, useState, type KeyboardEvent, type ReactElement, type SubmitEvent } from "react";

const PRESET_REASONS = [
  { label: "Different dish", reason: "The clip shows a different dish." },
  { label: "No food", reason: "We couldn't see any food in the clip." },
  { label: "Can't tell", reason: "The clip is too dark or blurry to tell." },
];

interface RejectionFormProps {
  isEnabled: boolean;
  onSubmit: (reason: string) => void;
  onCancel: () => void;
}

export function RejectionForm({ isEnabled, onSubmit, onCancel }: RejectionFormProps): ReactElement {
  const [reason, setReason] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputRef = useRef<HTMLInputElement>(null);
  const isReasonBlank = reason.trim() === "";

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    setHasSubmitted(true);
    if (!isReasonBlank) onSubmit(reason);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === "Escape") onCancel();
  }

  function selectPreset(presetReason: string): void {
    setReason(presetReason);
    inputRef.current?.focus();
  }

  return (
    <form className="stack" onSubmit={handleSubmit} onKeyDown={handleKeyDown}>
      <label className="field">
        Reason, shown to the user
        <input
          ref={inputRef}
          autoFocus
          value={reason}
          maxLength={MAX_REVIEW_REASON_LENGTH}
          aria-invalid={hasSubmitted && isReasonBlank}
          onChange={event => setReason(event.target.value)}
        />
      </label>
      {hasSubmitted && isReasonBlank && (
        <p className="error" role="alert">
          A rejection needs a reason.
        </p>
      )}
      <div className="preset-reasons">
        {PRESET_REASONS.map(preset => (
          <button key={preset.label} type="button" className="badge" onClick={() => selectPreset(preset.reason)}>
            {preset.label}
          </button>
        ))}
      </div>
      <div className="button-row">
        <button type="submit" className="button danger" disabled={!isEnabled}>
          Reject <kbd aria-hidden>Enter</kbd>
        </button>
        <button type="button" className="button" onClick={onCancel}>
          Cancel <kbd aria-hidden>Esc</kbd>
        </button>
      </div>
    </form>
  );
}
