import multipart from "@fastify/multipart";
import { clipUploadResponseSchema } from "@triplate/contract";
import { secondsInHour } from "date-fns/constants";
import type { Config } from "../../shared/config";
import type { App } from "../../shared/http";
import { createRateLimiter } from "../../shared/rateLimiter";
import { createClip, type ClipDependencies } from "./createClip";
import { registerMediaRoutes } from "./mediaRouter";
import { readUpload } from "./readUpload";

export async function registerClipRoutes(app: App, dependencies: ClipDependencies & { config: Config }): Promise<void> {
  const { config, database, clock } = dependencies;
  const uploadLimiter = createRateLimiter(database, {
    name: "clip_upload",
    limit: config.clipUploadsPerHour,
    windowSeconds: secondsInHour,
  });
  await app.register(multipart, { throwFileSizeLimit: false });

  app.post(
    "/clips",
    {
      onRequest: app.authenticateUser,
      schema: {
        summary: "Upload a clip and start its check",
        description: "The body is multipart/form-data: plannedMealId, capturedAt, durationMs, optional clipId, file.",
        response: { 200: clipUploadResponseSchema },
      },
    },
    async request => {
      const uploadStartedAt = clock.getCurrentTime();
      await uploadLimiter.consumePoint(request.user.id);
      const clip = await createClip(dependencies, request.user, await readUpload(request), uploadStartedAt);
      return { clipId: clip.id };
    },
  );

  registerMediaRoutes(app, dependencies);
}
