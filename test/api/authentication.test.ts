import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { createTestApi, signInByEmail } from "../support";
import { listRoutes } from "./routeInventory";

const PUBLIC_ROUTES = [
  "GET /dishes/{id}/photo",
  "GET /health",
  "GET /privacy",
  "GET /terms",
  "POST /auth/apple",
  "POST /auth/email",
  "POST /auth/google",
  "POST /auth/refresh",
  "POST /auth/sign-out",
];
const REVIEWER_ROUTES = [
  "GET /coach/reports",
  "GET /reviews",
  "POST /coach/reports/{id}/close",
  "POST /reviews/{id}/decision",
];

const api = await createTestApi();
afterAll(api.closeApi);

const routes = await listRoutes(api.app);
const activeSession = await signInByEmail(api);
const revokedSession = await signInByEmail(api);
await api.app.inject().post("/auth/sign-out").body({ refreshToken: revokedSession.refreshToken });

describe.each(routes)("$name", ({ name, method, path }) => {
  async function getStatus(token?: string) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return (await api.app.inject({ method, url: path.replace(/{\w+}/g, randomUUID()), headers })).statusCode;
  }

  if (PUBLIC_ROUTES.includes(name)) {
    it("requires no token", async () => {
      expect(await getStatus()).toBeOneOf([200, 400, 404]);
    });
    return;
  }

  it("returns 401 without a token", async () => {
    expect(await getStatus()).toBe(401);
  });

  it("returns 401 for the token of a revoked session", async () => {
    expect(await getStatus(revokedSession.sessionToken)).toBe(401);
  });

  if (REVIEWER_ROUTES.includes(name)) {
    it("returns 403 for a user who is not a reviewer", async () => {
      expect(await getStatus(activeSession.sessionToken)).toBe(403);
    });
  }
});
