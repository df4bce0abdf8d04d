import { dishIdSchema, dishSchema, type Dish } from "@triplate/contract";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { Config } from "../../shared/config";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import { ProblemError } from "../../shared/problem";
import { dishes } from "./models";
import { encodePhoto, findPhotoFile, getDishPhotoUrl, hashContent } from "./photos";

interface CachedResponse {
  body: Buffer;
  etag: string;
}

const CATALOG_HEADERS = { "content-type": "application/json; charset=utf-8", "cache-control": "private, no-cache" };
const PHOTO_HEADERS = {
  "content-type": "image/webp",
  "cache-control": "public, max-age=31536000, immutable",
  "access-control-allow-origin": "*",
  "cross-origin-resource-policy": "cross-origin",
};

function createCachedResponse(body: Buffer): CachedResponse {
  return { body, etag: `"${hashContent(body)}"` };
}

function sendCachedResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { body, etag }: CachedResponse,
): FastifyReply {
  reply.header("etag", etag);
  return request.headers["if-none-match"]?.includes(etag) ? reply.status(304).send() : reply.send(body);
}

async function listDishes(database: Database, publicUrl: string): Promise<Dish[]> {
  const rows = await database.select().from(dishes).orderBy(dishes.name);
  return rows.map(row => dishSchema.parse({ ...row, photoUrl: getDishPhotoUrl(publicUrl, row) }));
}

/** The catalog changes only at startup, so each response is encoded once per process. */
export async function registerDishRoutes(
  app: App,
  { config, database }: { config: Config; database: Database },
): Promise<void> {
  const catalogResponse = createCachedResponse(
    Buffer.from(JSON.stringify(await listDishes(database, config.publicUrl))),
  );
  const photoResponses = new Map<string, CachedResponse>();

  async function loadPhotoResponse(dishId: string): Promise<CachedResponse> {
    const photoFile = findPhotoFile(dishId, config.dishPhotoDirectory);
    if (!photoFile) throw new ProblemError("not_found", `dish ${dishId} has no photo`);
    const response = createCachedResponse(await encodePhoto(photoFile));
    photoResponses.set(dishId, response);
    return response;
  }

  app.get(
    "/dishes",
    { onRequest: app.authenticateUser, schema: { summary: "List the dishes", response: { 200: z.array(dishSchema) } } },
    async (request, reply) => sendCachedResponse(request, reply.headers(CATALOG_HEADERS), catalogResponse),
  );

  app.get(
    "/dishes/:id/photo",
    { schema: { summary: "Get a dish's picture as WebP", params: z.object({ id: dishIdSchema }) } },
    async (request, reply) => {
      const response = photoResponses.get(request.params.id) ?? (await loadPhotoResponse(request.params.id));
      return sendCachedResponse(request, reply.headers(PHOTO_HEADERS), response);
    },
  );
}
