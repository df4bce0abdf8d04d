import { dayRecordSchema, nutritionSummarySchema, streakStatsSchema } from "@triplate/contract";
import { z } from "zod";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import { dateRangeQuerySchema } from "../../shared/dateRange";
import { createUncheckedSerializer, type App } from "../../shared/http";
import { createDaysReader } from "./readDays";
import { createNutritionReader } from "./readNutrition";
import { createStreakReader } from "./readStreak";

export function registerProgressRoutes(app: App, { database, clock }: { database: Database; clock: Clock }): void {
  const readDays = createDaysReader(database);
  const readStreak = createStreakReader(database);
  const readNutrition = createNutritionReader(database);
  const options = { onRequest: app.authenticateUser, serializerCompiler: createUncheckedSerializer };
  const querystring = dateRangeQuerySchema;

  app.get(
    "/days",
    {
      ...options,
      schema: { summary: "List the day records", querystring, response: { 200: z.array(dayRecordSchema) } },
    },
    request => readDays(request.user, request.query, clock.getCurrentTime()),
  );

  app.get(
    "/streak",
    { ...options, schema: { summary: "Get the streak", response: { 200: streakStatsSchema } } },
    request => readStreak(request.user, clock.getCurrentTime()),
  );

  app.get(
    "/nutrition",
    {
      ...options,
      schema: { summary: "Sum the nutrients of done meals", querystring, response: { 200: nutritionSummarySchema } },
    },
    request => readNutrition(request.user, request.query, clock.getCurrentTime()),
  );
}
