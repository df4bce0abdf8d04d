import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { DEFAULT_MEAL_TIMES, type SignInResponse, type TokenPair } from "@triplate/contract";
import type { InjectOptions, LightMyRequestResponse } from "fastify";
import { decodeJwt } from "jose";
import type { TestApi } from "./testApi";

export interface TestUser {
  id: string;
  email: string;
  /** Refreshes the session token first if it has expired on the fake clock. */
  getAuthHeaders(): Promise<{ authorization: string }>;
  sendRequest(
    method: InjectOptions["method"],
    url: string,
    payload?: InjectOptions["payload"],
  ): Promise<LightMyRequestResponse>;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Requests a code, reads it from the SMTP inbox and submits it. */
export async function signInByEmail({ app, inbox }: TestApi, email = createUniqueEmail()): Promise<SignInResponse> {
  await app.inject().post("/auth/email").body({ email });
  const response = await app
    .inject()
    .post("/auth/email")
    .body({ email, code: inbox.getSignInCode(email) });
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

export async function setTimeZone(user: TestUser, timeZone: string): Promise<void> {
  const remindersOn = { breakfast: true, lunch: true, dinner: true };
  const response = await user.sendRequest("PUT", "/settings", { timeZone, ...DEFAULT_MEAL_TIMES, remindersOn });
  assert.equal(response.statusCode, 200, response.body);
}

/** Signs in and onboards a user. */
export async function createTestUser(
  api: TestApi,
  { email = createUniqueEmail(), timeZone = "UTC" } = {},
): Promise<TestUser> {
  const signInResponse = await signInByEmail(api, email);
  let tokens: TokenPair = signInResponse;

  const user: TestUser = {
    id: signInResponse.user.id,
    email,
    async getAuthHeaders() {
      const { exp = 0 } = decodeJwt(tokens.sessionToken);
      if (exp * 1000 <= api.clock.getCurrentTime().getTime()) {
        const response = await api.app.inject().post("/auth/refresh").body({ refreshToken: tokens.refreshToken });
        if (response.statusCode === 200) tokens = response.json();
      }
      return { authorization: `Bearer ${tokens.sessionToken}` };
    },
    sendRequest: async (method, url, payload) =>
      api.app.inject({ method, url, payload, headers: await user.getAuthHeaders() }),
  };
  await setTimeZone(user, timeZone);
  return user;
}
