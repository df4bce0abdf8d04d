import { checkResultSchema, type CheckResult } from "@triplate/contract";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import type { Logger } from "../../shared/logger";
import { startPeriodicTask } from "../../shared/periodicTask";
import { getOwnClip } from "../clips";
import { failTimedOutChecks } from "./checkTimeout";
import { checkResultColumns, mealChecks } from "./models";
import { createVerdictListener, type VerdictListener } from "./verdictListener";

const LONG_POLL_TIMEOUT_MS = 2000;
const MAINTENANCE_INTERVAL_MS = 1000;

async function findAutomatedResult(database: Database, clipId: string): Promise<CheckResult | undefined> {
  const [result] = await database
    .select(checkResultColumns)
    .from(mealChecks)
    .where(and(eq(mealChecks.clipId, clipId), eq(mealChecks.source, "auto")));
  return result;
}

async function pollAutomatedResult(
  database: Database,
  listener: VerdictListener,
  clipId: string,
): Promise<CheckResult | undefined> {
  // Subscribes before the first read, so that a verdict recorded between the two is not missed.
  const notification = listener.waitForVerdict(clipId, LONG_POLL_TIMEOUT_MS);
  const result = await findAutomatedResult(database, clipId);
  if (result) return result;
  await notification;
  return findAutomatedResult(database, clipId);
}

export async function registerCheckRoutes(
  app: App,
  { database, clock, logger }: { database: Database; clock: Clock; logger: Logger },
): Promise<void> {
  const listener = createVerdictListener(database);
  await listener.ensureConnection();
  // The API enforces the timeout, because it must also apply when no worker is running.
  const maintenance = startPeriodicTask(logger, "check maintenance", MAINTENANCE_INTERVAL_MS, async () => {
    await listener.ensureConnection();
    await failTimedOutChecks(database, clock.getCurrentTime());
  });
  app.addHook("onClose", async () => {
    await maintenance.stopTask();
    listener.closeConnection();
  });

  app.get(
    "/checks",
    {
      onRequest: app.authenticateUser,
      schema: {
        summary: "Get a clip's automated verdict, waiting up to 2 s for it",
        querystring: z.object({ clipId: z.uuid() }),
        response: { 200: checkResultSchema, 202: z.undefined().describe("The check is still running") },
      },
    },
    async (request, reply) => {
      const clip = await getOwnClip(database, request.user.id, request.query.clipId);
      const result = await pollAutomatedResult(database, listener, clip.id);
      return result ?? reply.status(202).send();
    },
  );
}
