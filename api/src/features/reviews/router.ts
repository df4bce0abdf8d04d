import {
  reviewCreationSchema,
  reviewDecisionSchema,
  reviewQueueItemSchema,
  reviewRequestSchema,
} from "@triplate/contract";
import { z } from "zod";
import type { Clock } from "../../shared/clock";
import type { Config } from "../../shared/config";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import { createReviewRequest } from "./createReviewRequest";
import { listOpenReviews } from "./listOpenReviews";
import { resolveReview } from "./resolveReview";
import { serializeReview } from "./serializeReview";

export function registerReviewRoutes(
  app: App,
  dependencies: { config: Config; database: Database; clock: Clock },
): void {
  const { database, clock } = dependencies;

  app.post(
    "/reviews",
    {
      onRequest: app.authenticateUser,
      schema: {
        summary: "Request a review of a failed clip",
        body: reviewCreationSchema,
        response: { 200: reviewRequestSchema },
      },
    },
    async request =>
      serializeReview(await createReviewRequest(database, request.user, request.body, clock.getCurrentTime())),
  );

  app.get(
    "/reviews",
    {
      onRequest: app.authenticateReviewer,
      schema: {
        summary: "List the open reviews, oldest first",
        querystring: z.object({ state: z.literal("open").optional() }),
        response: { 200: z.array(reviewQueueItemSchema) },
      },
    },
    request => listOpenReviews(dependencies, request.user.email),
  );

  app.post(
    "/reviews/:id/decision",
    {
      onRequest: app.authenticateReviewer,
      schema: {
        summary: "Approve or reject a review",
        params: z.object({ id: z.uuid() }),
        body: reviewDecisionSchema,
        response: { 200: reviewRequestSchema },
      },
    },
    async request => {
      const resolution = { reviewId: request.params.id, reviewerId: request.user.id, decision: request.body };
      return serializeReview(await resolveReview(database, resolution, clock.getCurrentTime()));
    },
  );
}
