import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  createTestApi,
  createTestUser,
  setTimeZone,
  signInByEmail,
  TEST_TIME,
  type TestUser,
} from "../../../../test/support";
import { users } from "./models";

const SETTINGS = {
  timeZone: "Europe/London",
  breakfast: "07:15",
  lunch: "12:30",
  dinner: "20:45",
  remindersOn: { breakfast: false, lunch: true, dinner: true },
};

const api = await createTestApi();
afterAll(api.closeApi);

let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(api);
});

async function putSettings(overrides = {}) {
  return (await user.sendRequest("PUT", "/settings", { ...SETTINGS, ...overrides })).json();
}

describe("/settings", () => {
  it("returns the default meal times before onboarding", async () => {
    const { sessionToken } = await signInByEmail(api);

    const response = await api.app.inject({ url: "/settings", headers: { authorization: `Bearer ${sessionToken}` } });

    expect(response.json()).toMatchObject({ breakfast: "08:00", lunch: "13:00", dinner: "19:00" });
  });

  it("returns the saved values", async () => {
    await putSettings();

    expect((await user.sendRequest("GET", "/settings")).json()).toEqual(SETTINGS);
  });

  it.each([
    [" america/new_york ", "America/New_York"],
    ["Asia/Kolkata", "Asia/Kolkata"],
  ])("stores the timeZone %j as %j", async (timeZone, expected) => {
    expect(await putSettings({ timeZone })).toMatchObject({ timeZone: expected });
  });

  it.each([
    ["timeZone", "Mars/Olympus"],
    ["timeZone", "+23:00"],
    ["lunch", "24:00"],
    ["dinner", "19:00:00"],
    ["remindersOn", {}],
  ])("returns a 400 that names %s for the value %j", async (field, value) => {
    expect(await putSettings({ [field]: value })).toMatchObject({
      status: 400,
      detail: expect.stringContaining(field),
    });
  });

  it("returns 429 for the 21st time zone change in 24 hours", async () => {
    for (let index = 0; index < 20; index++) await setTimeZone(user, index % 2 ? "UTC" : "Asia/Tokyo");

    expect(await putSettings()).toMatchObject({ code: "rate_limited" });
  });
});

describe("GET /me", () => {
  it("reports onboarded once settings are saved", async () => {
    expect((await user.sendRequest("GET", "/me")).json()).toMatchObject({ id: user.id, onboarded: true });
  });

  it.each([
    { premiumUntil: "2027-01-15T12:00:01.000Z", premium: true },
    { premiumUntil: TEST_TIME, premium: false },
  ])("derives premium=$premium from premiumUntil=$premiumUntil", async expected => {
    await api.database
      .update(users)
      .set({ premiumUntil: new Date(expected.premiumUntil) })
      .where(eq(users.id, user.id));

    expect((await user.sendRequest("GET", "/me")).json()).toMatchObject(expected);
  });
});
