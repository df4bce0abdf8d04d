import { MEAL_STATUSES, type DateRange, type LatestClip, type Nutrients } from "@triplate/contract";
import { sql } from "drizzle-orm";
import {
  check,
  date,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  pgView,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { dishes, mealSlot } from "../dishes";
import { users } from "../users";

export const mealStatus = pgEnum("meal_status", MEAL_STATUSES);

export const plannedMeals = pgTable(
  "planned_meals",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    date: date().notNull(),
    slot: mealSlot().notNull(),
    dishId: text()
      .notNull()
      .references(() => dishes.id),
    status: mealStatus().notNull().default("planned"),
    /** Written with each status transition, so that reading the plan needs no table of a dependent feature. */
    latestClip: jsonb().$type<LatestClip>(),
    /** The dish's nutrients at the time the meal became done. */
    nutrients: jsonb().$type<Nutrients>(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    unique("planned_meals_slot_unique").on(table.userId, table.date, table.slot),
    check("planned_meals_done_has_nutrients", sql`(${table.status} = 'done') = (${table.nutrients} is not null)`),
  ],
);

export type MealRow = typeof plannedMeals.$inferSelect;

/** One row per date that has a meal. The day's state also depends on the clock, so it is not stored. */
export const dayRecords = pgView("day_records", {
  userId: uuid("user_id").notNull(),
  date: date("date").notNull(),
  loggedCount: integer("logged_count").notNull(),
  underReviewCount: integer("under_review_count").notNull(),
}).as(sql`
  select user_id, date,
    count(*) filter (where status = 'done')::integer as logged_count,
    count(*) filter (where status = 'under_review')::integer as under_review_count
  from planned_meals
  group by user_id, date
`);

/** The clock-independent part of a user's streak, recalculated from all day records whenever a meal becomes done. */
export const streakSummaries = pgTable("streak_summaries", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  longest: integer().notNull(),
  /** The last ranges of consecutive held dates, oldest first. */
  recentRanges: jsonb().$type<DateRange[]>().notNull(),
});

export type StreakSummary = Omit<typeof streakSummaries.$inferSelect, "userId">;
