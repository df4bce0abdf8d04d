import { problemSchema, type ProblemCode } from "@triplate/contract";
import { HttpStatusCode, type AxiosError } from "axios";
import { i18n } from "../i18n";

const RETRYABLE_CLIENT_STATUSES = [
  HttpStatusCode.Unauthorized,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

/** A failed request. Unlike AxiosError it holds no request headers, so the persisted query cache gets no token. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    message: string,
    /** Undefined when no response arrived. */
    readonly status?: number,
    readonly code?: string,
  ) {
    super(message);
  }
}

export function createApiError({ message, response }: AxiosError): ApiError {
  const problem = problemSchema.safeParse(response?.data).data;
  return new ApiError(problem?.detail ?? message, response?.status, problem?.code);
}

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/**
 * True when the same request could succeed later.
 * A response with no problem code, such as a captive portal's, is not from the API and so is never final.
 */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { status, code } = error;
  if (status === undefined || code === undefined) return true;
  return status >= HttpStatusCode.InternalServerError || RETRYABLE_CLIENT_STATUSES.includes(status);
}

export function getProblemMessage(code: string | undefined): string {
  const messages: Record<string, string> = i18n.t("errors:problems", { returnObjects: true });
  return (code && messages[code]) || i18n.t("errors:unknown");
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t("errors:unknown");
  return error.status === undefined ? i18n.t("errors:network") : getProblemMessage(error.code);
}
