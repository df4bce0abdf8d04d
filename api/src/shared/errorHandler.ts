import { STATUS_CODES } from "node:http";
import { PROBLEM_STATUSES, type Problem, type ProblemCode } from "@triplate/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import { getDatabaseError } from "./database";
import { ProblemError } from "./problem";

type RequestError = Error & { statusCode?: number };

const CLIENT_ERROR_CODES: Record<number, ProblemCode> = {
  404: "not_found",
  413: "payload_too_large",
  415: "unsupported_media_type",
};

// PostgreSQL reports U+0000 as character_not_in_repertoire in text, and as untranslatable_character in jsonb.
const NUL_CHARACTER_SQL_STATES: unknown[] = ["22021", "22P05"];

function convertToProblemError(error: RequestError): ProblemError {
  if (error instanceof ProblemError) return error;
  if (NUL_CHARACTER_SQL_STATES.includes(getDatabaseError(error)?.code)) {
    return new ProblemError("invalid_request", "text must not contain the character U+0000");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ProblemError(CLIENT_ERROR_CODES[error.statusCode] ?? "invalid_request", error.message);
  }
  return new ProblemError("internal_error", "the server failed to process the request");
}

export function handleError(error: RequestError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, extensions } = convertToProblemError(error);
  if (code === "internal_error") request.log.error({ err: error }, "request failed");
  if ("retryAfterSeconds" in extensions) reply.header("retry-after", extensions.retryAfterSeconds);

  const status = PROBLEM_STATUSES[code];
  if (status === 401) reply.header("www-authenticate", "Bearer");
  const problem: Problem = { type: "about:blank", title: STATUS_CODES[status] ?? code, status, code, detail: message };
  // Serialized here, so that the route's response schema does not apply.
  reply
    .status(status)
    .type("application/problem+json")
    .send(JSON.stringify({ ...problem, ...extensions }));
}
