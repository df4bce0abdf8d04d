import { REVIEW_STATES } from "@triplate/contract";
import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, text, timestamp, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { mealClips } from "../clips";
import { plannedMeals } from "../meals";

export const reviewState = pgEnum("review_state", REVIEW_STATES);

export const reviewRequests = pgTable(
  "review_requests",
  {
    id: uuid().primaryKey().defaultRandom(),
    plannedMealId: uuid()
      .notNull()
      .references(() => plannedMeals.id, { onDelete: "cascade" }),
    clipId: uuid()
      .notNull()
      .unique("review_requests_clip_unique")
      .references(() => mealClips.id, { onDelete: "cascade" }),
    state: reviewState().notNull().default("open"),
    reason: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    resolvedAt: timestamp({ withTimezone: true }),
  },
  table => [
    index("review_requests_meal_index").on(table.plannedMealId),
    uniqueIndex("review_requests_open_unique")
      .on(table.plannedMealId)
      .where(sql`${table.state} = 'open'`),
    check("review_requests_open_is_unresolved", sql`(${table.state} = 'open') = (${table.resolvedAt} is null)`),
    check("review_requests_rejection_has_reason", sql`${table.state} <> 'rejected' or ${table.reason} is not null`),
  ],
);

export type ReviewRow = typeof reviewRequests.$inferSelect;

/** The time of the last e-mail about open reviews, per reviewer. */
export const reviewerNotifications = pgTable("reviewer_notifications", {
  reviewerEmail: text().primaryKey(),
  sentAt: timestamp({ withTimezone: true }).notNull(),
});
