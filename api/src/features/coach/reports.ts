import type { MessageReport, MessageReportCreation, ReportQueueItem } from "@triplate/contract";
import { and, desc, eq, isNull } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { ProblemError } from "../../shared/problem";
import { users } from "../users";
import { coachMessages, messageReports } from "./models";
import { userMessages } from "./readMessages";
import { serializeMessageReport } from "./serializers";

const MAX_QUEUE_LENGTH = 200;

interface ReportInput extends MessageReportCreation {
  userId: string;
  messageId: string;
  createdAt: Date;
}

/** A message has at most one report; a repeated request returns the first. */
export function createReport(database: Database, input: ReportInput): Promise<MessageReport> {
  const { userId, messageId, reason, note, createdAt } = input;
  return database.transaction(async transaction => {
    const [message] = await transaction
      .update(coachMessages)
      .set({ reported: true })
      .where(and(eq(coachMessages.id, messageId), eq(coachMessages.userId, userId), eq(coachMessages.role, "coach")))
      .returning();
    if (!message) throw new ProblemError("not_found", `No message with role coach has id ${messageId}`);

    await transaction
      .insert(messageReports)
      .values({ messageId, reason, note: note || null, createdAt })
      .onConflictDoNothing();
    const [report] = await transaction.select().from(messageReports).where(eq(messageReports.messageId, messageId));
    return serializeMessageReport(report!);
  });
}

/** Orders by reason `harmful` first, then oldest first. Accounts that await their purge are omitted. */
export async function listOpenReports(database: Database): Promise<ReportQueueItem[]> {
  const rows = await database
    .select({ report: messageReports, coachText: coachMessages.text, userText: userMessages.text })
    .from(messageReports)
    .innerJoin(coachMessages, eq(coachMessages.id, messageReports.messageId))
    .innerJoin(userMessages, eq(userMessages.id, coachMessages.replyToId))
    .innerJoin(users, eq(users.id, coachMessages.userId))
    .where(and(eq(messageReports.state, "open"), isNull(users.deletionRequestedAt)))
    .orderBy(desc(eq(messageReports.reason, "harmful")), messageReports.createdAt)
    .limit(MAX_QUEUE_LENGTH);
  return rows.map(({ report, ...texts }) => ({ ...serializeMessageReport(report), ...texts }));
}

export async function closeReport(database: Database, reportId: string): Promise<MessageReport> {
  const [report] = await database
    .update(messageReports)
    .set({ state: "closed" })
    .where(eq(messageReports.id, reportId))
    .returning();
  if (!report) throw new ProblemError("not_found", `Message report ${reportId} does not exist`);
  return serializeMessageReport(report);
}
