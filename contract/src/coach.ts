import { z } from "zod";
import { timestampSchema } from "./dates";

export const FREE_DAILY_COACH_MESSAGES = 10;
export const MAX_COACH_REPLY_LENGTH = 600;
export const MAX_USER_MESSAGE_LENGTH = 1000;
export const MAX_REPORT_NOTE_LENGTH = 500;
export const COACH_PAGE_SIZE = 50;
export const COACH_REPLY_TIMEOUT_MS = 25_000;
/** The app shows a link under every reply that names this host. */
export const HELPLINE_HOST = "findahelpline.com";

export const COACH_MESSAGE_ROLES = ["user", "coach"] as const;

export const coachMessageSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  role: z.enum(COACH_MESSAGE_ROLES),
  text: z.string(),
  /** The id of the user message that a coach message answers; null for a user message. */
  replyToId: z.uuid().nullable(),
  createdAt: timestampSchema,
  reported: z.boolean(),
});
export type CoachMessage = z.infer<typeof coachMessageSchema>;

export const coachMessageCreationSchema = z.object({
  id: z.uuid().optional(),
  text: z.string().trim().min(1).max(MAX_USER_MESSAGE_LENGTH),
});
export type CoachMessageCreation = z.infer<typeof coachMessageCreationSchema>;

/** Selects the latest `limit` messages that precede the message `before`. A page is ordered oldest first. */
export const coachPageQuerySchema = z.object({
  before: z.uuid().optional(),
  limit: z.coerce.number().int().min(1).max(200).default(COACH_PAGE_SIZE),
});
export type CoachPageQuery = z.infer<typeof coachPageQuerySchema>;

export const REPORT_REASONS = ["harmful", "wrong", "offensive", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATES = ["open", "closed"] as const;

export const messageReportCreationSchema = z.object({
  reason: z.string().trim().toLowerCase().pipe(z.enum(REPORT_REASONS)),
  note: z.string().trim().max(MAX_REPORT_NOTE_LENGTH).optional(),
});
export type MessageReportCreation = z.infer<typeof messageReportCreationSchema>;

export const messageReportSchema = z.object({
  id: z.uuid(),
  messageId: z.uuid(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  state: z.enum(REPORT_STATES),
  createdAt: timestampSchema,
});
export type MessageReport = z.infer<typeof messageReportSchema>;

/** An element of GET /coach/reports. It holds no field that identifies the user. */
export const reportQueueItemSchema = messageReportSchema.extend({ coachText: z.string(), userText: z.string() });
export type ReportQueueItem = z.infer<typeof reportQueueItemSchema>;
