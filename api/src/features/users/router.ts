import { settingsSchema, userSchema } from "@triplate/contract";
import type { Clock } from "../../shared/clock";
import type { Database } from "../../shared/database";
import type { App } from "../../shared/http";
import { saveSettings } from "./saveSettings";
import { serializeSettings, serializeUser } from "./serializers";

export function registerUserRoutes(app: App, { database, clock }: { database: Database; clock: Clock }): void {
  const onRequest = app.authenticateUser;

  app.get("/me", { onRequest, schema: { summary: "Get the user", response: { 200: userSchema } } }, request =>
    serializeUser(request.user, clock.getCurrentTime()),
  );

  app.get(
    "/settings",
    { onRequest, schema: { summary: "Get the settings", response: { 200: settingsSchema } } },
    request => serializeSettings(request.user),
  );

  app.put(
    "/settings",
    { onRequest, schema: { summary: "Save the settings", body: settingsSchema, response: { 200: settingsSchema } } },
    request => saveSettings(database, request.user.id, request.body, clock.getCurrentTime()),
  );
}
