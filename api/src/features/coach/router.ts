import {
  coachMessageCreationSchema,
  coachMessageSchema,
  coachPageQuerySchema,
  messageReportCreationSchema,
  messageReportSchema,
  reportQueueItemSchema,
} from "@triplate/contract";
import { z } from "zod";
import type { App } from "../../shared/http";
import { readMessagePage } from "./readMessages";
import { closeReport, createReport, listOpenReports } from "./reports";
import { createMessageSender, type CoachDependencies } from "./sendMessage";
import { serializeCoachMessage } from "./serializers";

const idParamsSchema = z.object({ id: z.uuid() });

export function registerCoachRoutes(app: App, dependencies: CoachDependencies): void {
  const { database, clock } = dependencies;
  const sendMessage = createMessageSender(dependencies);

  app.post(
    "/coach/messages",
    {
      onRequest: app.authenticateUser,
      schema: {
        summary: "Send a message and get the coach's reply",
        body: coachMessageCreationSchema,
        response: { 200: coachMessageSchema },
      },
    },
    async request => serializeCoachMessage(await sendMessage(request.user, request.body)),
  );

  app.get(
    "/coach/messages",
    {
      onRequest: app.authenticateUser,
      schema: {
        summary: "List a page of the chat history",
        querystring: coachPageQuerySchema,
        response: { 200: z.array(coachMessageSchema) },
      },
    },
    request => readMessagePage(database, request.user.id, request.query),
  );

  app.post(
    "/coach/messages/:id/report",
    {
      onRequest: app.authenticateUser,
      schema: {
        summary: "Report a coach message",
        params: idParamsSchema,
        body: messageReportCreationSchema,
        response: { 200: messageReportSchema },
      },
    },
    ({ user, params, body }) =>
      createReport(database, { ...body, userId: user.id, messageId: params.id, createdAt: clock.getCurrentTime() }),
  );

  app.get(
    "/coach/reports",
    {
      onRequest: app.authenticateReviewer,
      schema: { summary: "List the open message reports", response: { 200: z.array(reportQueueItemSchema) } },
    },
    () => listOpenReports(database),
  );

  app.post(
    "/coach/reports/:id/close",
    {
      onRequest: app.authenticateReviewer,
      schema: { summary: "Close a message report", params: idParamsSchema, response: { 200: messageReportSchema } },
    },
    request => closeReport(database, request.params.id),
  );
}
