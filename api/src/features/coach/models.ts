import { COACH_MESSAGE_ROLES, REPORT_REASONS, REPORT_STATES } from "@triplate/contract";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { users } from "../users";

export const coachMessageRole = pgEnum("coach_message_role", COACH_MESSAGE_ROLES);
export const reportReason = pgEnum("report_reason", REPORT_REASONS);
export const reportState = pgEnum("report_state", REPORT_STATES);

export const coachMessages = pgTable(
  "coach_messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the history, because a message and its reply share one `createdAt`. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: coachMessageRole().notNull(),
    text: text().notNull(),
    replyToId: uuid()
      .unique("coach_messages_reply_unique")
      .references((): AnyPgColumn => coachMessages.id, { onDelete: "cascade" }),
    /** The user's local date, on which a reply counts toward the free limit. */
    localDate: date().notNull(),
    reported: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index("coach_messages_history_index").on(table.userId, table.sequenceNumber),
    check("coach_messages_reply_has_target", sql`(${table.role} = 'coach') = (${table.replyToId} is not null)`),
  ],
);

export type CoachMessageRow = typeof coachMessages.$inferSelect;

export const messageReports = pgTable("message_reports", {
  id: uuid().primaryKey().defaultRandom(),
  messageId: uuid()
    .notNull()
    .unique("message_reports_message_unique")
    .references(() => coachMessages.id, { onDelete: "cascade" }),
  reason: reportReason().notNull(),
  note: text(),
  state: reportState().notNull().default("open"),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export type MessageReportRow = typeof messageReports.$inferSelect;
