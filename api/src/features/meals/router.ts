import { planEditsSchema, plannedMealSchema } from "@triplate/contract";
import { z } from "zod";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import { dateRangeQuerySchema } from "../../shared/dateRange";
import type { App } from "../../shared/http";
import { editPlan } from "./editPlan";
import { createPlanReader } from "./readPlan";

export function registerMealRoutes(app: App, { database, clock }: { database: Database; clock: Clock }): void {
  const readPlan = createPlanReader(database);
  const onRequest = app.authenticateUser;
  const schema = { querystring: dateRangeQuerySchema, response: { 200: z.array(plannedMealSchema) } };

  app.get("/plan", { onRequest, schema: { ...schema, summary: "List the planned meals" } }, request =>
    readPlan(request.user.id, request.query),
  );

  app.put(
    "/plan",
    { onRequest, schema: { ...schema, summary: "Edit slots of the plan", body: planEditsSchema } },
    async request => {
      await editPlan(database, request.user, request.body, clock.getCurrentTime());
      return readPlan(request.user.id, request.query);
    },
  );
}
