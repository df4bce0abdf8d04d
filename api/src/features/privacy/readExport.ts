import { eq, getTableColumns } from "drizzle-orm";
import type { Database } from "../../shared/database";
import { identities } from "../auth";
import { clipEmbeddings, mealChecks } from "../checks";
import { mealClips } from "../clips";
import { coachMessages, messageReports, serializeCoachMessage, serializeMessageReport } from "../coach";
import { dishes } from "../dishes";
import { getLocalDate, plannedMeals } from "../meals";
import { purchases } from "../premium";
import { createDaysReader, createStreakReader } from "../progress";
import { reviewRequests, serializeReview } from "../reviews";
import { serializeSettings, serializeUser, type UserRow } from "../users";
import type { DataExport } from "./exportSchema";

/** The days reader omits the dates before sign-up. */
const EARLIEST_DATE = "1970-01-01";

type ExportReader = (user: UserRow, currentTime: Date) => Promise<DataExport>;

function listIdentities(database: Database, userId: string): Promise<DataExport["identities"]> {
  return database.select().from(identities).where(eq(identities.userId, userId)).orderBy(identities.provider);
}

async function listPurchases(database: Database, userId: string): Promise<DataExport["purchases"]> {
  const rows = await database.select().from(purchases).where(eq(purchases.userId, userId)).orderBy(purchases.issuedAt);
  return rows.map(row => ({ ...row, issuedAt: row.issuedAt.toISOString(), expiresAt: row.expiresAt.toISOString() }));
}

async function listMeals(database: Database, userId: string): Promise<DataExport["plannedMeals"]> {
  const rows = await database
    .select({ ...getTableColumns(plannedMeals), dishName: dishes.name })
    .from(plannedMeals)
    .innerJoin(dishes, eq(dishes.id, plannedMeals.dishId))
    .where(eq(plannedMeals.userId, userId))
    .orderBy(plannedMeals.date, plannedMeals.slot);
  return rows.map(row => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

async function listClips(database: Database, userId: string): Promise<DataExport["clips"]> {
  const rows = await database
    .select()
    .from(mealClips)
    .where(eq(mealClips.userId, userId))
    .orderBy(mealClips.uploadedAt);
  return rows.map(row => ({
    ...row,
    capturedAt: row.capturedAt.toISOString(),
    uploadedAt: row.uploadedAt.toISOString(),
  }));
}

async function listChecks(database: Database, userId: string): Promise<DataExport["checks"]> {
  const rows = await database
    .select(getTableColumns(mealChecks))
    .from(mealChecks)
    .innerJoin(mealClips, eq(mealClips.id, mealChecks.clipId))
    .where(eq(mealClips.userId, userId))
    .orderBy(mealChecks.createdAt, mealChecks.source);
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

async function listReviews(database: Database, userId: string): Promise<DataExport["reviewRequests"]> {
  const rows = await database
    .select(getTableColumns(reviewRequests))
    .from(reviewRequests)
    .innerJoin(mealClips, eq(mealClips.id, reviewRequests.clipId))
    .where(eq(mealClips.userId, userId))
    .orderBy(reviewRequests.createdAt);
  return rows.map(serializeReview);
}

async function listCoachMessages(database: Database, userId: string): Promise<DataExport["coachMessages"]> {
  const rows = await database
    .select()
    .from(coachMessages)
    .where(eq(coachMessages.userId, userId))
    .orderBy(coachMessages.sequenceNumber);
  return rows.map(serializeCoachMessage);
}

async function listMessageReports(database: Database, userId: string): Promise<DataExport["messageReports"]> {
  const rows = await database
    .select(getTableColumns(messageReports))
    .from(messageReports)
    .innerJoin(coachMessages, eq(coachMessages.id, messageReports.messageId))
    .where(eq(coachMessages.userId, userId))
    .orderBy(messageReports.createdAt);
  return rows.map(serializeMessageReport);
}

// Vectors are most of a long history's size, and base64 is less than half as long as decimal numbers.
async function listEmbeddings(database: Database, userId: string): Promise<DataExport["clipEmbeddings"]> {
  const rows = await database
    .select(getTableColumns(clipEmbeddings))
    .from(clipEmbeddings)
    .innerJoin(mealClips, eq(mealClips.id, clipEmbeddings.clipId))
    .where(eq(mealClips.userId, userId))
    .orderBy(mealClips.uploadedAt);
  return rows.map(row => ({ ...row, vector: Buffer.from(Float32Array.from(row.vector).buffer).toString("base64") }));
}

export function createExportReader(database: Database): ExportReader {
  const readDays = createDaysReader(database);
  const readStreak = createStreakReader(database);

  // The queries run in sequence, so that an export occupies one connection of the pool.
  return async function readExport(user, currentTime) {
    return {
      exportedAt: currentTime.toISOString(),
      user: serializeUser(user, currentTime),
      settings: serializeSettings(user),
      previousTimeZones: user.timeZoneHistory.map(({ timeZone, replacedAtMs }) => ({
        timeZone,
        replacedAt: new Date(replacedAtMs).toISOString(),
      })),
      identities: await listIdentities(database, user.id),
      purchases: await listPurchases(database, user.id),
      streak: await readStreak(user, currentTime),
      days: await readDays(user, { from: EARLIEST_DATE, to: getLocalDate(user, currentTime) }, currentTime),
      plannedMeals: await listMeals(database, user.id),
      clips: await listClips(database, user.id),
      checks: await listChecks(database, user.id),
      reviewRequests: await listReviews(database, user.id),
      coachMessages: await listCoachMessages(database, user.id),
      messageReports: await listMessageReports(database, user.id),
      clipEmbeddings: await listEmbeddings(database, user.id),
    };
  };
}
