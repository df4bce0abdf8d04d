import { useMutation } from "@tanstack/react-query";
import { useId, useState, type ComponentProps, type ReactElement, type SubmitEvent } from "react";
import { ZodError, type ZodType } from "zod";
import { getErrorMessage } from "../../shared/problems";

interface SingleFieldFormProps {
  description: string;
  label: string;
  inputProps: ComponentProps<"input">;
  schema: ZodType<string>;
  validationMessage: string;
  submitLabel: string;
  onSubmit: (value: string) => Promise<void>;
}

export function SingleFieldForm(props: SingleFieldFormProps): ReactElement {
  const { description, label, inputProps, schema, validationMessage, submitLabel, onSubmit } = props;
  const [value, setValue] = useState("");
  const submission = useMutation({ mutationFn: async () => onSubmit(schema.parse(value)) });
  const errorId = useId();

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    submission.mutate();
  }

  return (
    <form className="stack" onSubmit={handleSubmit}>
      <p className="muted">{description}</p>
      <label className="field">
        {label}
        <input
          {...inputProps}
          autoFocus
          value={value}
          aria-invalid={submission.isError}
          aria-describedby={errorId}
          onChange={event => setValue(event.target.value)}
        />
      </label>
      {submission.isError && (
        <p id={errorId} className="error" role="alert">
          {submission.error instanceof ZodError ? validationMessage : getErrorMessage(submission.error)}
        </p>
      )}
      <button type="submit" className="button primary" disabled={submission.isPending}>
        {submitLabel}
      </button>
    </form>
  );
}
