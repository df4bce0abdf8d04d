import {
  checkResultSchema,
  coachMessageSchema,
  dayRecordSchema,
  messageReportSchema,
  nutrientsSchema,
  plannedMealSchema,
  reviewRequestSchema,
  settingsSchema,
  streakStatsSchema,
  timestampSchema,
  userSchema,
} from "@triplate/contract";
import { z } from "zod";

const clipSchema = z.object({
  id: z.uuid(),
  plannedMealId: z.uuid().nullable(),
  dishId: z.string(),
  contentHash: z.string(),
  durationMs: z.int(),
  capturedAt: timestampSchema,
  uploadedAt: timestampSchema,
  isSharedWithReviewers: z.boolean(),
});

const checkSchema = checkResultSchema.extend({
  id: z.uuid(),
  clipId: z.uuid(),
  source: z.string(),
  createdAt: timestampSchema,
});

const embeddingSchema = z.object({
  clipId: z.uuid(),
  modelId: z.string(),
  vector: z.string().describe("Little-endian 32-bit floats, in base64"),
});

const purchaseSchema = z.object({
  id: z.string(),
  issuedAt: timestampSchema,
  expiresAt: timestampSchema,
  isRefunded: z.boolean(),
});

/** The response of GET /export. The app saves it without parsing, so the contract does not define it. */
export const dataExportSchema = z.object({
  exportedAt: timestampSchema,
  user: userSchema,
  settings: settingsSchema,
  previousTimeZones: z.array(z.object({ timeZone: z.string(), replacedAt: timestampSchema })),
  identities: z.array(z.object({ provider: z.string(), subject: z.string() })),
  purchases: z.array(purchaseSchema),
  streak: streakStatsSchema,
  days: z.array(dayRecordSchema),
  plannedMeals: z.array(plannedMealSchema.extend({ dishName: z.string(), nutrients: nutrientsSchema.nullable() })),
  clips: z.array(clipSchema),
  checks: z.array(checkSchema),
  reviewRequests: z.array(reviewRequestSchema),
  coachMessages: z.array(coachMessageSchema),
  messageReports: z.array(messageReportSchema),
  clipEmbeddings: z.array(embeddingSchema),
});
export type DataExport = z.infer<typeof dataExportSchema>;
