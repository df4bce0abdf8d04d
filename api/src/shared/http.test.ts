import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { createTestApi, signInByEmail } from "../../../test/support";
import { createLogger } from "./logger";

const PROXY_ADDRESS = "192.0.2.1";
const CLIENT_ADDRESS = "198.51.100.7";

let logOutput = "";
const api = await createTestApi({
  environment: { TRUST_PROXY: PROXY_ADDRESS },
  dependencies: { logger: createLogger("debug", { write: line => (logOutput += line) }) },
  registerRoutes(app, { database }) {
    app.post("/cast-to-integer", request => database.execute(sql`select ${request.body}::text::integer`));
  },
});
afterAll(api.closeApi);

function postText(url: string, body: string, contentType = "text/plain") {
  return api.app.inject({ method: "POST", url, body, headers: { "content-type": contentType } });
}

describe("error responses", () => {
  it("are RFC 9457 problems", async () => {
    const response = await api.app.inject("/unknown");

    expect(response.headers["content-type"]).toContain("application/problem+json");
    expect(response.json()).toEqual({
      type: "about:blank",
      title: "Not Found",
      status: 404,
      code: "not_found",
      detail: expect.any(String),
    });
  });

  it.each([
    ["malformed JSON", "invalid_request", "{", "application/json"],
    ["an empty body", "invalid_request", "", "application/json"],
    ["an oversized body", "payload_too_large", " ".repeat(200_000), "application/json"],
    ["an unknown content type", "unsupported_media_type", "<a/>", "application/xml"],
  ])("map %s to %s", async (_, code, body, contentType) => {
    expect((await postText("/auth/email", body, contentType)).json()).toMatchObject({ code });
  });

  it("map a malformed URL to invalid_request", async () => {
    expect((await api.app.inject("/dishes/%E0/photo")).json()).toMatchObject({ code: "invalid_request" });
  });

  it("map U+0000 in a query parameter of SQL to invalid_request", async () => {
    expect((await postText("/cast-to-integer", "1\u0000")).json()).toMatchObject({ code: "invalid_request" });
  });

  it("have a generic detail for an unexpected error", async () => {
    expect((await postText("/cast-to-integer", "text")).json()).toMatchObject({
      status: 500,
      detail: "the server failed to process the request",
    });
  });
});

describe("plaintext HTTP", () => {
  it.each([
    { remoteAddress: "::ffff:127.0.0.1", protocol: "http", status: 200 },
    { remoteAddress: CLIENT_ADDRESS, protocol: "https", status: 403 },
    { remoteAddress: PROXY_ADDRESS, protocol: "https", status: 200 },
    { remoteAddress: PROXY_ADDRESS, protocol: "http", status: 403 },
  ])(
    "from $remoteAddress with X-Forwarded-Proto $protocol gets $status",
    async ({ remoteAddress, protocol, status }) => {
      const headers = { "x-forwarded-for": CLIENT_ADDRESS, "x-forwarded-proto": protocol };

      expect((await api.app.inject({ url: "/health", remoteAddress, headers })).statusCode).toBe(status);
    },
  );
});

describe("the log", () => {
  it("has the route pattern instead of the URL", async () => {
    await api.app.inject("/dishes/private-id/photo?v=private-query");

    expect(logOutput).toContain('"route":"/dishes/:id/photo"');
    expect(logOutput).not.toContain("private-");
  });

  it("has no address, code or token after a sign-in", async () => {
    const { sessionToken, refreshToken } = await signInByEmail(api, "ann@example.com");
    const secrets = ["ann@example.com", api.inbox.getSignInCode("ann@example.com"), sessionToken, refreshToken];

    expect(logOutput).not.toMatch(new RegExp(`\\b(${secrets.join("|")})`));
  });

  it("has the SQLSTATE but not the parameters of a failed query", async () => {
    await postText("/cast-to-integer", "private-text");

    expect(logOutput).toContain("22P02");
    expect(logOutput).not.toContain("private-text");
  });
});

describe("GET /openapi.json", () => {
  it("describes a route's authentication, parameters and responses", async () => {
    expect((await api.app.inject("/openapi.json")).json().paths["/plan"].get).toMatchObject({
      security: [{ sessionToken: [] }],
      parameters: [{ name: "from" }, { name: "to" }],
      responses: {
        200: { content: { "application/json": { schema: { type: "array" } } } },
        default: { content: { "application/problem+json": {} } },
      },
    });
  });
});
