import { z } from "zod";

/** The HTTP status of every stable problem code. */
export const PROBLEM_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_id_token: 401,
  invalid_refresh_token: 401,
  reviewer_required: 403,
  self_review_forbidden: 403,
  history_limit_exceeded: 403,
  https_required: 403,
  not_found: 404,
  slot_locked: 409,
  id_conflict: 409,
  invalid_meal_status: 409,
  duplicate_video: 409,
  review_already_open: 409,
  clip_already_reviewed: 409,
  clip_not_reviewable: 409,
  review_already_resolved: 409,
  purchase_linked_to_other_account: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  undecodable_video: 415,
  range_not_satisfiable: 416,
  unknown_dish: 422,
  date_outside_plan: 422,
  window_closed: 422,
  duration_out_of_range: 422,
  video_limit_exceeded: 422,
  review_window_closed: 422,
  invalid_receipt: 422,
  rate_limited: 429,
  coach_limit_reached: 429,
  internal_error: 500,
  coach_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUSES;

/** An RFC 9457 problem. `code` is a string so that an installed app can parse codes added later. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
});
export type Problem = z.infer<typeof problemSchema>;
