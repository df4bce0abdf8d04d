import swagger from "@fastify/swagger";
import { problemSchema } from "@triplate/contract";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { App } from "./http";

const problemResponse = {
  description: "An RFC 9457 problem",
  content: { "application/problem+json": { schema: problemSchema } },
};

/** Documents the routes that are registered after this call. A route's `onRequest` hook is its authentication. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Triplate API", version: "1.0.0" },
      components: { securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } } },
    },
    transform: document =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.onRequest ? [{ sessionToken: [] }] : [],
          response: Object.assign({ default: problemResponse }, document.schema?.response),
        },
      }),
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
