import type { IncomingMessage, Server, ServerResponse } from "node:http";
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import helmet from "helmet";
import type { Config } from "./config";
import { handleError } from "./errorHandler";
import { isLoopbackHost } from "./loopback";
import { ProblemError } from "./problem";

const MAX_JSON_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

/** A route's `serializerCompiler` for frequent reads. The response schema is then enforced by the type checker only. */
export function createUncheckedSerializer(): (response: unknown) => string {
  return JSON.stringify;
}

async function requireHttps(request: FastifyRequest): Promise<void> {
  if (request.protocol !== "https" && !isLoopbackHost(request.ip)) {
    throw new ProblemError("https_required", "requests from outside loopback must use https");
  }
}

// The route pattern is logged instead of the URL, which holds ids and query parameters.
async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, routeOptions } = request;
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, "request completed");
}

/** Creates a server with validation, problem responses, security headers and logging, and no routes. */
export function createHttpServer(config: Config, logger: FastifyBaseLogger): App {
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(request => {
    throw new ProblemError("not_found", `no ${request.method} route matches the path`);
  });

  // The console fetches media with a bearer token and displays it from blob: URLs.
  const mediaSources = ["'self'", "blob:", "data:", new URL(config.publicUrl).origin];
  // @fastify/helmet would rebuild this middleware for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: { imgSrc: mediaSources, mediaSrc: mediaSources, upgradeInsecureRequests: null },
    },
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store");
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  if (config.isHttpsRequired) app.addHook("onRequest", requireHttps);
  app.addHook("onResponse", logResponse);
  // close() drops only the connections that are idle. An active one must not be kept alive after its response.
  app.addHook("preClose", async () => {
    app.server.keepAliveTimeout = 1;
  });
  return app;
}
