import { createHash, randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { fastify } from "fastify";
import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT } from "jose";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createTestApi, createUniqueEmail, signInByEmail, TEST_TIME } from "../../../../test/support";
import { users } from "../users";

const NONCE = "raw-nonce";
const CURRENT_SECONDS = Date.parse(TEST_TIME) / 1000;
const AUDIENCES = { APPLE_AUDIENCES: "com.example.triplate", GOOGLE_AUDIENCES: "ios-client, web-client" };
const VALID_CLAIMS = {
  apple: {
    iss: "https://appleid.apple.com",
    aud: "com.example.triplate",
    nonce: createHash("sha256").update(NONCE).digest("hex"),
  },
  google: { iss: "https://accounts.google.com", aud: "web-client" },
};

const { publicKey, privateKey } = await generateKeyPair("RS256");
const keySetServer = fastify().get("/keys", async () => ({ keys: [{ ...(await exportJWK(publicKey)), kid: "key" }] }));
const keySetOrigin = await keySetServer.listen({ host: "127.0.0.1", port: 0 });

function createApiWithKeySet(path: string, environment: Record<string, string>) {
  const keySet = createRemoteJWKSet(new URL(path, keySetOrigin));
  return createTestApi({ environment, dependencies: { identityKeySets: { apple: keySet, google: keySet } } });
}

const api = await createApiWithKeySet("/keys", AUDIENCES);
afterAll(() => Promise.all([api.closeApi(), keySetServer.close()]));

async function submitIdToken(
  provider: "apple" | "google",
  claims = {},
  { key = privateKey, app = api.app, body = {} } = {},
) {
  const idToken = await new SignJWT({
    ...VALID_CLAIMS[provider],
    sub: randomUUID(),
    exp: CURRENT_SECONDS + 60,
    ...claims,
  })
    .setProtectedHeader({ alg: "RS256", kid: "key" })
    .sign(key);
  return (
    await app.inject({ method: "POST", url: `/auth/${provider}`, body: { idToken, nonce: NONCE, ...body } })
  ).json();
}

describe.each(["apple", "google"] as const)("POST /auth/%s", provider => {
  it("resolves a subject to the same user after its address changed", async () => {
    const sub = randomUUID();
    const { user } = await submitIdToken(provider, { sub, email: createUniqueEmail(), email_verified: true });

    expect(await submitIdToken(provider, { sub, email: createUniqueEmail(), email_verified: true })).toMatchObject({
      user: { id: user.id },
    });
  });

  it("creates one user for concurrent first sign-ins", async () => {
    const sub = randomUUID();

    const [first, second] = await Promise.all([submitIdToken(provider, { sub }), submitIdToken(provider, { sub })]);

    expect(second.user.id).toBe(first.user.id);
  });

  it.each([true, "true"])("links to the e-mail account when email_verified is %j", async email_verified => {
    const { user } = await signInByEmail(api);

    expect(await submitIdToken(provider, { email: user.email!.toUpperCase(), email_verified })).toMatchObject({
      user: { id: user.id },
    });
  });

  it.each([false, "false", undefined])("ignores the address when email_verified is %j", async email_verified => {
    const { user } = await signInByEmail(api);

    expect(await submitIdToken(provider, { email: user.email, email_verified })).toMatchObject({
      user: { email: null },
    });
  });

  it("creates a new user for the subject of a deleted account", async () => {
    const sub = randomUUID();
    const { user } = await submitIdToken(provider, { sub });
    await api.database
      .update(users)
      .set({ deletionRequestedAt: new Date(TEST_TIME) })
      .where(eq(users.id, user.id));

    expect((await submitIdToken(provider, { sub })).user.id).not.toBe(user.id);
  });

  it.each([
    { iss: "https://issuer.example.com" },
    { aud: "other-app" },
    { exp: CURRENT_SECONDS },
    { exp: undefined },
    { sub: undefined },
  ])("returns 401 for the claim %o", async claims => {
    expect(await submitIdToken(provider, claims)).toMatchObject({ status: 401, code: "invalid_id_token" });
  });

  it("returns 401 for the signature of another key", async () => {
    const { privateKey: key } = await generateKeyPair("RS256");

    expect(await submitIdToken(provider, {}, { key })).toMatchObject({ code: "invalid_id_token" });
  });

  it("returns 401 for a malformed token", async () => {
    expect(await submitIdToken(provider, {}, { body: { idToken: "a.b.c" } })).toMatchObject({
      code: "invalid_id_token",
    });
  });
});

describe("provider-specific verification", () => {
  it.each([NONCE, undefined])("returns 401 for Apple's nonce claim %j", async nonce => {
    expect(await submitIdToken("apple", { nonce })).toMatchObject({ code: "invalid_id_token" });
  });

  it("stores the displayName of an Apple request", async () => {
    expect((await submitIdToken("apple", {}, { body: { displayName: " Ann Lee " } })).user.displayName).toBe("Ann Lee");
  });

  it("accepts Google's issuer without a scheme", async () => {
    expect(await submitIdToken("google", { iss: "accounts.google.com" })).toHaveProperty("sessionToken");
  });

  it("treats equal subjects of two providers as different users", async () => {
    const { user } = await submitIdToken("apple", { sub: "1001" });

    expect((await submitIdToken("google", { sub: "1001" })).user.id).not.toBe(user.id);
  });

  it("returns 401 when the provider has no configured audience", async () => {
    const { app, closeApi } = await createApiWithKeySet("/keys", {});
    onTestFinished(closeApi);

    expect(await submitIdToken("google", {}, { app })).toMatchObject({ code: "invalid_id_token" });
  });

  it("returns 503 when the key set request fails", async () => {
    const { app, closeApi } = await createApiWithKeySet("/missing", { ...AUDIENCES, LOG_LEVEL: "silent" });
    onTestFinished(closeApi);

    expect(await submitIdToken("google", {}, { app })).toMatchObject({ status: 503 });
  });
});
