import { dayRecordSchema, nutritionSummarySchema, streakStatsSchema } from "@triplate/contract";
import { z } from "zod";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import { dateRangeQuerySchema } from "../../shared/dateRange";
import type { App } from "../../shared/http";
import { createDaysReader } from "./readDays";
import { createNutritionReader } from "./readNutrition";
import { createStreakReader } from "./readStreak";

export function registerProgressRoutes(app: App, { database, clock }: { database: Database; clock: Clock }): void {
  const readDays = createDaysReader(database);
  const readStreak = createStreakReader(database);
  const readNutrition = createNutritionReader(database);
  const onRequest = app.authenticateUser;
  const querystring = dateRangeQuerySchema;

  app.get(
    "/days",
    {
      onRequest,
      schema: { summary: "List the day records", querystring, response: { 200: z.array(dayRecordSchema) } },
    },
    request => readDays(request.user, request.query, clock.getCurrentTime()),
  );

  app.get(
    "/streak",
    { onRequest, schema: { summary: "Get the streak", response: { 200: streakStatsSchema } } },
    request => readStreak(request.user, clock.getCurrentTime()),
  );

  app.get(
    "/nutrition",
    {
      onRequest,
      schema: { summary: "Sum the nutrients of done meals", querystring, response: { 200: nutritionSummarySchema } },
    },
    request => readNutrition(request.user, request.query, clock.getCurrentTime()),
  );
}
