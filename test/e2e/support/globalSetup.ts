import { execa } from "execa";
import type { TestProject } from "vitest/node";
import { startPreviewServer } from "./previewServer";

export default async function buildClients(project: TestProject) {
  await execa({ env: { NODE_ENV: "production" } })`npm run build --workspace console`;
  const previewServer = await startPreviewServer();
  project.provide("previewUrl", previewServer.url);
  return previewServer.stopServer;
}

declare module "vitest" {
  interface ProvidedContext {
    previewUrl: string;
  }
}
