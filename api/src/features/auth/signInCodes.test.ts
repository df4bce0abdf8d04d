import { sql } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { createTestApi, createUniqueEmail, signInByEmail, startSmtpInbox } from "../../../../test/support";

const api = await createTestApi();
afterAll(api.closeApi);

let email: string;
beforeEach(() => {
  email = createUniqueEmail();
});

function postEmail(body: object, { app } = api) {
  return app.inject({ method: "POST", url: "/auth/email", body });
}

async function requestCode() {
  await postEmail({ email });
  return api.inbox.getSignInCode(email);
}

function submitIncorrectCodes(code: string, attemptCount: number) {
  const incorrectCode = code === "000000" ? "000001" : "000000";
  return Promise.all(Array.from({ length: attemptCount }, () => postEmail({ email, code: incorrectCode })));
}

describe("POST /auth/email without a code", () => {
  it("returns 202 and delivers a six-digit code over SMTP", async () => {
    const response = await postEmail({ email });

    expect(response.statusCode).toBe(202);
    expect(api.inbox.listMails(email)).toMatchObject([{ text: expect.stringMatching(/\b\d{6}\b/) }]);
  });

  it("responds identically for registered and unregistered addresses", async () => {
    await signInByEmail(api, email);

    const registered = await postEmail({ email });
    const unregistered = await postEmail({ email: createUniqueEmail() });

    expect([registered.statusCode, registered.body]).toEqual([unregistered.statusCode, unregistered.body]);
  });

  it.each(["", "ann", "ann@example.com\nBcc: eve@example.com", "ann@example.com, eve@example.com"])(
    "returns 400 for the address %j",
    async invalidEmail => {
      expect((await postEmail({ email: invalidEmail })).json()).toMatchObject({ status: 400, code: "invalid_request" });
    },
  );

  it("stores neither the code nor the address in plaintext", async () => {
    const code = await requestCode();

    const { rows } = await api.database.execute(sql`select * from sign_in_codes`);

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  it("returns 503 when the SMTP server is down", async () => {
    const stoppedInbox = await startSmtpInbox();
    const apiWithoutSmtp = await createTestApi({ environment: { SMTP_URL: stoppedInbox.url, LOG_LEVEL: "silent" } });
    onTestFinished(apiWithoutSmtp.closeApi);
    await stoppedInbox.stopInbox();

    expect((await postEmail({ email }, apiWithoutSmtp)).json()).toMatchObject({ code: "service_unavailable" });
  });
});

describe("POST /auth/email with a code", () => {
  it("creates a user who is not onboarded on the first sign-in", async () => {
    const response = await postEmail({ email, code: await requestCode() });

    expect(response.json().user).toMatchObject({ email, onboarded: false, premium: false });
  });

  it("returns the same user on the next sign-in", async () => {
    const { user } = await signInByEmail(api, email);

    expect((await signInByEmail(api, email)).user.id).toBe(user.id);
  });

  it("normalizes the case and whitespace of the address", async () => {
    await postEmail({ email: " Ann@Example.com " });

    const response = await postEmail({ email: "ann@example.com", code: api.inbox.getSignInCode("ann@example.com") });

    expect(response.statusCode).toBe(200);
  });

  it.each([" ", "-"])("accepts a code with the separator %j", async separator => {
    const code = await requestCode();

    expect((await postEmail({ email, code: code.slice(0, 3) + separator + code.slice(3) })).statusCode).toBe(200);
  });

  it("accepts exactly one of two concurrent submissions", async () => {
    const code = await requestCode();

    const responses = await Promise.all([postEmail({ email, code }), postEmail({ email, code })]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 401]);
  });

  it("rejects the code of another address", async () => {
    const response = await postEmail({ email: createUniqueEmail(), code: await requestCode() });

    expect(response.json()).toMatchObject({ status: 401, code: "invalid_code" });
  });

  it.each([
    { seconds: 599, status: 200 },
    { seconds: 600, status: 401 },
  ])("returns $status after $seconds s", async ({ seconds, status }) => {
    const code = await requestCode();
    api.clock.advanceTime({ seconds });

    expect((await postEmail({ email, code })).statusCode).toBe(status);
  });

  it.each([
    { attemptCount: 4, status: 200 },
    { attemptCount: 5, status: 401 },
  ])("returns $status after $attemptCount incorrect attempts", async ({ attemptCount, status }) => {
    const code = await requestCode();
    await submitIncorrectCodes(code, attemptCount);

    expect((await postEmail({ email, code })).statusCode).toBe(status);
  });

  it("resets the attempt count with a new code", async () => {
    await submitIncorrectCodes(await requestCode(), 5);

    expect((await postEmail({ email, code: await requestCode() })).statusCode).toBe(200);
  });
});

describe("sign-in rate limits", () => {
  it("returns 429 with Retry-After for the sixth unused code of an address", async () => {
    for (let index = 0; index < 5; index++) await requestCode();

    expect(await postEmail({ email })).toMatchObject({
      statusCode: 429,
      headers: { "retry-after": expect.anything() },
    });
  });

  it("resets the limit of an address at sign-in", async () => {
    for (let index = 0; index < 5; index++) await signInByEmail(api, email);

    expect((await postEmail({ email })).statusCode).toBe(202);
  });

  it("applies SIGN_IN_REQUESTS_PER_HOUR per client address", async () => {
    const { app, closeApi } = await createTestApi({ environment: { SIGN_IN_REQUESTS_PER_HOUR: "1" } });
    onTestFinished(closeApi);

    const statuses = [];
    for (const remoteAddress of ["127.0.0.1", "127.0.0.1", "127.0.0.2"]) {
      const body = { email: createUniqueEmail() };
      statuses.push((await app.inject({ method: "POST", url: "/auth/email", body, remoteAddress })).statusCode);
    }

    expect(statuses).toEqual([202, 429, 202]);
  });
});
