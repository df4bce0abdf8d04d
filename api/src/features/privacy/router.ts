import { z } from "zod";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import { requestDeletion } from "./deletion";
import { dataExportSchema } from "./exportSchema";
import { createExportReader } from "./readExport";

export function registerPrivacyRoutes(app: App, { database, clock }: { database: Database; clock: Clock }): void {
  const onRequest = app.authenticateUser;
  const readExport = createExportReader(database);

  app.get(
    "/export",
    { onRequest, schema: { summary: "Export all of the user's data", response: { 200: dataExportSchema } } },
    (request, reply) => {
      reply.header("cache-control", "no-store");
      return readExport(request.user, clock.getCurrentTime());
    },
  );

  app.delete(
    "/me",
    { onRequest, schema: { summary: "Delete the account", response: { 204: z.undefined() } } },
    async (request, reply) => {
      await requestDeletion(database, request.user.id, clock.getCurrentTime());
      return reply.status(204).send();
    },
  );
}
