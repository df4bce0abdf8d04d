import { DEFAULT_MEAL_TIMES, type MealSlot, type Settings } from "@triplate/contract";
import { isNull, sql } from "drizzle-orm";
import { boolean, check, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from "drizzle-orm/pg-core";

export interface PreviousTimeZone {
  timeZone: string;
  /** When the next zone took effect, in milliseconds since the epoch. */
  replacedAtMs: number;
}

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The identity that created the account, as `provider:subject`. */
    authId: text().notNull(),
    /** Only a verified address is stored. */
    email: text(),
    displayName: text(),
    timeZone: text().notNull().default("UTC"),
    /** Oldest first. */
    timeZoneHistory: jsonb().$type<PreviousTimeZone[]>().notNull().default([]),
    mealTimes: jsonb().$type<Record<MealSlot, string>>().notNull().default(DEFAULT_MEAL_TIMES),
    remindersOn: jsonb()
      .$type<Settings["remindersOn"]>()
      .notNull()
      .default({ breakfast: true, lunch: true, dinner: true }),
    onboarded: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    premiumUntil: timestamp({ withTimezone: true }),
    deletionRequestedAt: timestamp({ withTimezone: true }),
  },
  table => [
    // An account that awaits its purge does not block a new one with the same address.
    uniqueIndex("users_active_email_unique").on(table.email).where(isNull(table.deletionRequestedAt)),
    check("users_email_lowercase", sql`${table.email} = lower(${table.email})`),
  ],
);

export type UserRow = typeof users.$inferSelect;
