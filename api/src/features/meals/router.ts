import { planEditsSchema, plannedMealSchema, type DateRange } from "@triplate/contract";
import type { FastifyReply } from "fastify";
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

  async function sendPlan(reply: FastifyReply, userId: string, range: DateRange): Promise<void> {
    const planJson = await readPlan(userId, range);
    await reply.type("application/json; charset=utf-8").send(planJson);
  }

  app.get("/plan", { onRequest, schema: { ...schema, summary: "List the planned meals" } }, (request, reply) =>
    sendPlan(reply, request.user.id, request.query),
  );

  app.put(
    "/plan",
    { onRequest, schema: { ...schema, summary: "Edit slots of the plan", body: planEditsSchema } },
    async (request, reply) => {
      await editPlan(database, request.user, request.body, clock.getCurrentTime());
      return sendPlan(reply, request.user.id, request.query);
    },
  );
}
