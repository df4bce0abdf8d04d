import type { App } from "../../shared/http";
import { PRIVACY_PAGE } from "./privacyPage";
import { renderPage } from "./renderPage";
import { TERMS_PAGE } from "./termsPage";

const HTML_CONTENT_TYPE = "text/html; charset=utf-8";

export function registerLegalRoutes(app: App): void {
  app.get("/privacy", { schema: { summary: "Get the privacy page" } }, (_request, reply) =>
    reply.type(HTML_CONTENT_TYPE).send(renderPage(PRIVACY_PAGE)),
  );
  app.get("/terms", { schema: { summary: "Get the terms page" } }, (_request, reply) =>
    reply.type(HTML_CONTENT_TYPE).send(renderPage(TERMS_PAGE)),
  );
}
