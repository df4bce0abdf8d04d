import { CHECK_REASON_CODES, VERDICTS } from "@triplate/contract";
import { sql } from "drizzle-orm";
import { check, doublePrecision, pgEnum, pgTable, real, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";
import { mealClips } from "../clips";

export const checkVerdict = pgEnum("check_verdict", VERDICTS);
export const checkSource = pgEnum("check_source", ["auto", "reviewer"]);

export const mealChecks = pgTable(
  "meal_checks",
  {
    id: uuid().primaryKey().defaultRandom(),
    clipId: uuid()
      .notNull()
      .references(() => mealClips.id, { onDelete: "cascade" }),
    source: checkSource().notNull(),
    verdict: checkVerdict().notNull(),
    confidence: doublePrecision().notNull(),
    reason: text().notNull(),
    reasonCode: text({ enum: CHECK_REASON_CODES }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    unique("meal_checks_source_unique").on(table.clipId, table.source),
    check("meal_checks_confidence_in_range", sql`${table.confidence} between 0 and 1`),
  ],
);

/** The selection that yields a CheckResult. */
export const checkResultColumns = {
  verdict: mealChecks.verdict,
  confidence: mealChecks.confidence,
  reason: mealChecks.reason,
  reasonCode: mealChecks.reasonCode,
};

export const clipEmbeddings = pgTable("clip_embeddings", {
  clipId: uuid()
    .primaryKey()
    .references(() => mealClips.id, { onDelete: "cascade" }),
  modelId: text().notNull(),
  vector: real().array().notNull(),
});
