import { ApiError, isRetryableError } from "@/shared/api";

/** A clip that this device found it can never upload. */
export class ClipRejectedError extends Error {
  override name = "ClipRejectedError";

  constructor(
    readonly code: "file_missing" | "dish_mismatch" | "payload_too_large",
    message: string,
  ) {
    super(message);
  }
}

/** Returns the code of an error that is final for the clip, or undefined when the upload should be retried. */
export function getRejectionCode(error: unknown): string | undefined {
  if (error instanceof ClipRejectedError) return error.code;
  return error instanceof ApiError && !isRetryableError(error) ? error.code : undefined;
}
