import type { SignInResponse } from "@triplate/contract";
import { eq } from "drizzle-orm";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { createTestApi, signInByEmail } from "../../../../test/support";
import { users } from "../users";

const api = await createTestApi();
afterAll(api.closeApi);

let session: SignInResponse;
beforeEach(async () => {
  session = await signInByEmail(api);
});

function getUserWithToken(token: string) {
  return api.app.inject({ url: "/me", headers: { authorization: `Bearer ${token}` } });
}

async function getStatusWithToken(token: string) {
  return (await getUserWithToken(token)).statusCode;
}

async function refreshTokens(refreshToken: string) {
  return (await api.app.inject({ method: "POST", url: "/auth/refresh", body: { refreshToken } })).json();
}

function postSignOut(refreshToken: string) {
  return api.app.inject({ method: "POST", url: "/auth/sign-out", body: { refreshToken } });
}

describe("session token", () => {
  it("authenticates a request", async () => {
    expect(await getStatusWithToken(session.sessionToken)).toBe(200);
  });

  it("resolves each of several concurrent requests to its own user", async () => {
    const [revokedSession, otherSession] = [await signInByEmail(api), await signInByEmail(api)];
    await postSignOut(revokedSession.refreshToken);
    const tokens = [otherSession, revokedSession, session, otherSession].map(({ sessionToken }) => sessionToken);
    // Tokens that are already verified reach the session query in the same event loop iteration.
    await Promise.all(tokens.map(getUserWithToken));

    const responses = await Promise.all(tokens.map(getUserWithToken));

    expect(responses.map(response => response.json().id)).toEqual([
      otherSession.user.id,
      undefined,
      session.user.id,
      otherSession.user.id,
    ]);
  });

  it("expires after one hour", async () => {
    await getUserWithToken(session.sessionToken);
    api.clock.advanceTime({ hours: 1 });

    expect(await getStatusWithToken(session.sessionToken)).toBe(401);
  });

  it("is rejected when signed with another key", async () => {
    const token = await new SignJWT(decodeJwt(session.sessionToken))
      .setProtectedHeader({ alg: "HS256" })
      .sign(Buffer.alloc(32, 1));

    expect(await getStatusWithToken(token)).toBe(401);
  });

  it("is rejected without a signature", async () => {
    expect(await getStatusWithToken(new UnsecuredJWT(decodeJwt(session.sessionToken)).encode())).toBe(401);
  });

  it("cannot be replaced by the refresh token", async () => {
    expect(await getStatusWithToken(session.refreshToken)).toBe(401);
  });
});

describe("POST /auth/refresh", () => {
  it("issues a valid session token after the previous one expired", async () => {
    api.clock.advanceTime({ days: 179 });

    expect(await getStatusWithToken((await refreshTokens(session.refreshToken)).sessionToken)).toBe(200);
  });

  it("rotates the refresh token", async () => {
    const { refreshToken } = await refreshTokens(session.refreshToken);

    expect(decodeJwt(refreshToken)).not.toEqual(decodeJwt(session.refreshToken));
  });

  it("returns the same successor for a retry while the successor is unused", async () => {
    const lostResponse = await refreshTokens(session.refreshToken);
    api.clock.advanceTime({ minutes: 20 });

    expect(await refreshTokens(session.refreshToken)).toEqual({
      sessionToken: expect.any(String),
      refreshToken: lostResponse.refreshToken,
    });
  });

  it("issues valid tokens to five concurrent requests", async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(session.refreshToken)));

    const statuses = await Promise.all(responses.map(tokens => getStatusWithToken(tokens.sessionToken)));

    expect(statuses).toEqual([200, 200, 200, 200, 200]);
  });

  it("revokes the session when a token is reused after its successor", async () => {
    const secondTokens = await refreshTokens(session.refreshToken);
    const thirdTokens = await refreshTokens(secondTokens.refreshToken);

    await refreshTokens(session.refreshToken);

    expect(await refreshTokens(thirdTokens.refreshToken)).toMatchObject({ code: "invalid_refresh_token" });
  });

  it("returns 401 after 180 days without a refresh", async () => {
    api.clock.advanceTime({ days: 181 });

    expect(await refreshTokens(session.refreshToken)).toMatchObject({ status: 401, code: "invalid_refresh_token" });
  });

  it("returns 401 for a session token", async () => {
    expect(await refreshTokens(session.sessionToken)).toMatchObject({ status: 401 });
  });
});

describe("POST /auth/sign-out", () => {
  it("revokes the session token immediately", async () => {
    await postSignOut(session.refreshToken);

    expect(await getStatusWithToken(session.sessionToken)).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const otherSession = await signInByEmail(api, session.user.email!);

    await postSignOut(session.refreshToken);

    expect(await getStatusWithToken(otherSession.sessionToken)).toBe(200);
  });

  it("returns 204 for an invalid token", async () => {
    expect((await postSignOut("invalid")).statusCode).toBe(204);
  });
});

describe("a user with deletionRequestedAt", () => {
  beforeEach(async () => {
    await api.database
      .update(users)
      .set({ deletionRequestedAt: api.clock.getCurrentTime() })
      .where(eq(users.id, session.user.id));
  });

  it("cannot use the session token", async () => {
    expect(await getStatusWithToken(session.sessionToken)).toBe(401);
  });

  it("cannot use the refresh token", async () => {
    expect(await refreshTokens(session.refreshToken)).toMatchObject({ status: 401 });
  });

  it("gets a new account at the next sign-in", async () => {
    expect((await signInByEmail(api, session.user.email!)).user.id).not.toBe(session.user.id);
  });
});
