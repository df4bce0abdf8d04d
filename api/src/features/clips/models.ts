import { MAX_CLIP_DURATION_MS, MIN_CLIP_DURATION_MS } from "@triplate/contract";
import { between } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { dishes } from "../dishes";
import { plannedMeals } from "../meals";
import { users } from "../users";

export const mealClips = pgTable(
  "meal_clips",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Null once the meal's slot has been cleared. The row remains until its files are deleted. */
    plannedMealId: uuid().references(() => plannedMeals.id, { onDelete: "set null" }),
    /** The meal's dish at the time of the upload. */
    dishId: text()
      .notNull()
      .references(() => dishes.id),
    /** SHA-256 of the uploaded file, in hexadecimal. */
    contentHash: text().notNull(),
    durationMs: integer().notNull(),
    capturedAt: timestamp({ withTimezone: true }).notNull(),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
    isSharedWithReviewers: boolean().notNull().default(false),
  },
  table => [
    index("meal_clips_meal_index").on(table.plannedMealId),
    index("meal_clips_content_index").on(table.userId, table.contentHash),
    check(
      "meal_clips_duration_in_range",
      between(table.durationMs, MIN_CLIP_DURATION_MS, MAX_CLIP_DURATION_MS).inlineParams(),
    ),
  ],
);

export type ClipRow = typeof mealClips.$inferSelect;

/** One row per clip that has no automated verdict yet. */
export const pendingChecks = pgTable("pending_checks", {
  clipId: uuid()
    .primaryKey()
    .references(() => mealClips.id, { onDelete: "cascade" }),
  attemptCount: integer().notNull().default(0),
  /** The check is enqueued again after this time. It is on the database's clock, which all workers share. */
  leaseExpiresAt: timestamp({ withTimezone: true }).notNull(),
});
