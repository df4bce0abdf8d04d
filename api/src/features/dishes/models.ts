import { MEAL_SLOTS } from "@triplate/contract";
import { sql } from "drizzle-orm";
import { boolean, check, doublePrecision, pgEnum, pgTable, text } from "drizzle-orm/pg-core";

export const mealSlot = pgEnum("meal_slot", MEAL_SLOTS);

export const dishes = pgTable(
  "dishes",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    mealTypes: mealSlot().array().notNull(),
    tags: text().array().notNull(),
    kcal: doublePrecision().notNull(),
    proteinG: doublePrecision().notNull(),
    carbsG: doublePrecision().notNull(),
    fatG: doublePrecision().notNull(),
    /** A digest of the picture's source file. */
    photoVersion: text().notNull(),
    /** False once the dish has been removed from the catalog file. Past meals still refer to it. */
    active: boolean().notNull(),
  },
  table => [
    check(
      "dishes_nutrients_nonnegative",
      sql`least(${table.kcal}, ${table.proteinG}, ${table.carbsG}, ${table.fatG}) >= 0`,
    ),
  ],
);

export type DishRow = typeof dishes.$inferSelect;
