import { CLIP_FRAME_COUNT } from "@triplate/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import parseRange from "range-parser";
import { z } from "zod";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import type { MediaStorage } from "../../shared/media";
import { ProblemError } from "../../shared/problem";
import { getStillKey, getThumbnailKey, getVideoKey } from "./mediaKeys";
import { getViewableClip } from "./ownership";

const UNSATISFIABLE_RANGE = -1;

const clipParamsSchema = z.object({ id: z.uuid() });
const stillParamsSchema = clipParamsSchema.extend({ index: z.coerce.number().int().min(0).lt(CLIP_FRAME_COUNT) });

/** Returns undefined, for the whole file, if the Range header is absent or malformed or has several ranges. */
function getRequestedRange(
  request: FastifyRequest,
  reply: FastifyReply,
  byteCount: number,
): parseRange.Range | undefined {
  const ranges = parseRange(byteCount, request.headers.range ?? "");
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header("content-range", `bytes */${byteCount}`);
    throw new ProblemError("range_not_satisfiable", `Range must start before byte ${byteCount}`);
  }
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1 ? ranges[0] : undefined;
}

export function registerMediaRoutes(
  app: App,
  { database, mediaStorage }: { database: Database; mediaStorage: MediaStorage },
): void {
  const onRequest = app.authenticateUser;

  async function sendMediaFile(reply: FastifyReply, key: string, contentType: string): Promise<FastifyReply> {
    const file = await mediaStorage.readFile(key);
    if (!file) throw new ProblemError("not_found", "the clip's file has not been created");
    const range = getRequestedRange(reply.request, reply, file.length);
    reply.type(contentType).headers({ "accept-ranges": "bytes", "cache-control": "no-store" });
    if (!range) return reply.send(file);
    reply.status(206).header("content-range", `bytes ${range.start}-${range.end}/${file.length}`);
    return reply.send(file.subarray(range.start, range.end + 1));
  }

  app.get(
    "/clips/:id/video",
    { onRequest, schema: { summary: "Get a clip as MP4, with Range support", params: clipParamsSchema } },
    async (request, reply) => {
      const clip = await getViewableClip(database, request.user, request.params.id);
      return sendMediaFile(reply, getVideoKey(clip), "video/mp4");
    },
  );

  app.get(
    "/clips/:id/thumbnail",
    { onRequest, schema: { summary: "Get a checked clip's JPEG thumbnail", params: clipParamsSchema } },
    async (request, reply) => {
      const clip = await getViewableClip(database, request.user, request.params.id);
      return sendMediaFile(reply, getThumbnailKey(clip), "image/jpeg");
    },
  );

  app.get(
    "/clips/:id/frames/:index",
    { onRequest, schema: { summary: "Get a JPEG still of a clip that has a review", params: stillParamsSchema } },
    async (request, reply) => {
      const clip = await getViewableClip(database, request.user, request.params.id);
      return sendMediaFile(reply, getStillKey(clip, request.params.index), "image/jpeg");
    },
  );
}
