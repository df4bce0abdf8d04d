import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import { execa } from "execa";
import { fastify } from "fastify";
import { EXPO_ENVIRONMENT } from "../../../dev/expoEnvironment";

/** Builds the browser preview and serves it on loopback. */
export async function startPreviewServer() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "triplate-preview-"));
  const env = { ...EXPO_ENVIRONMENT, NODE_ENV: "production" };
  await execa({ env, cwd: "dev/browser", preferLocal: true })`expo export --no-minify --output-dir ${outputDirectory}`;

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  server.setNotFoundHandler((_, reply) => reply.sendFile("index.html"));
  return {
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    async stopServer() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
