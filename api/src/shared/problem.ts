import type { ProblemCode } from "@triplate/contract";

/** An error that the API reports as an RFC 9457 problem. `extensions` become additional members of the response. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}
