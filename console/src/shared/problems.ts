import { problemSchema, type ProblemCode } from "@triplate/contract";
import { isAxiosError } from "axios";

const DEFAULT_ERROR_MESSAGE = "That didn't go through. Check your connection and try again.";

const PROBLEM_MESSAGES: Partial<Record<ProblemCode, string>> = {
  invalid_code: "That code is wrong or has expired.",
  rate_limited: "Too many attempts. Wait a while, then try again.",
  self_review_forbidden: "This is your own meal, so another reviewer has to decide it.",
  review_already_resolved: "Another reviewer decided that one first. Their decision stands.",
  not_found: "That item no longer exists.",
};

export function getProblemCode(error: unknown): ProblemCode | undefined {
  if (!isAxiosError(error)) return undefined;
  return problemSchema.safeParse(error.response?.data).data?.code as ProblemCode | undefined;
}

export function getErrorMessage(error: unknown): string {
  const code = getProblemCode(error);
  return (code && PROBLEM_MESSAGES[code]) ?? DEFAULT_ERROR_MESSAGE;
}
