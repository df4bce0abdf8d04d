import type { CoachMessage, MessageReport } from "@triplate/contract";
import type { CoachMessageRow, MessageReportRow } from "./models";

export function serializeCoachMessage(message: CoachMessageRow): CoachMessage {
  const { id, userId, role, text, replyToId, reported, createdAt } = message;
  return { id, userId, role, text, replyToId, reported, createdAt: createdAt.toISOString() };
}

export function serializeMessageReport(report: MessageReportRow): MessageReport {
  return { ...report, createdAt: report.createdAt.toISOString() };
}
