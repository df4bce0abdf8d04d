import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  createDoneMeals,
  createMealInStatus,
  createTestApi,
  createTestUser,
  planMeal,
  setTimeZone,
  TEST_DATE,
  TEST_TIME,
  type TestUser,
} from "../../../../test/support";

const api = await createTestApi();
afterAll(api.closeApi);

let user: TestUser;
beforeEach(() => signUpUser(TEST_TIME, "Europe/London"));

async function signUpUser(time: string, timeZone: string) {
  api.clock.setTime(time);
  user = await createTestUser(api, { timeZone });
}

async function getDays(from = TEST_DATE, to = from) {
  return (await user.sendRequest("GET", `/days?from=${from}&to=${to}`)).json();
}

describe("GET /days", () => {
  it("returns an open record with its window for a future date", async () => {
    expect(await getDays("2027-01-20")).toEqual([
      {
        userId: user.id,
        date: "2027-01-20",
        loggedCount: 0,
        underReviewCount: 0,
        state: "open",
        opensAt: "2027-01-20T00:00:00.000Z",
        closesAt: "2027-01-21T03:00:00.000Z",
      },
    ]);
  });

  it("omits dates before sign-up", async () => {
    expect(await getDays("2027-01-01", "2027-01-16")).toMatchObject([{ date: "2027-01-15" }, { date: "2027-01-16" }]);
  });

  it("returns an empty list for a range that ends before sign-up", async () => {
    expect(await getDays("2026-12-01", "2026-12-31")).toEqual([]);
  });

  it("lists the date before a sign-up at 01:00 once it has a meal", async () => {
    await signUpUser("2027-01-16T01:00Z", "UTC");
    await planMeal(user, { date: TEST_DATE });

    expect(await getDays()).toMatchObject([{ date: TEST_DATE, state: "open" }]);
  });

  it("opens the local sign-up date when that date has already closed in UTC", async () => {
    await signUpUser("2027-01-16T04:00Z", "America/Los_Angeles");

    expect(await getDays()).toMatchObject([{ date: TEST_DATE, state: "open" }]);
  });

  it("reports held with three done meals", async () => {
    await createDoneMeals(api, user, TEST_DATE);

    expect(await getDays()).toMatchObject([{ loggedCount: 3, state: "held" }]);
  });

  it("reports missed for a closed date without meals", async () => {
    api.clock.advanceTime({ days: 1 });

    expect(await getDays()).toMatchObject([{ loggedCount: 0, state: "missed" }]);
  });

  it.each([
    ["2027-03-27", "2027-03-28", "2027-03-29"],
    ["2027-10-30", "2027-10-31", "2027-11-01"],
  ])("returns one record per date across the offset transition after %s", async (...dates) => {
    await setTimeZone(user, "Europe/Helsinki");

    expect(await getDays(dates[0], dates[2])).toMatchObject(dates.map(date => ({ date })));
  });

  describe("with two done meals", () => {
    beforeEach(() => createDoneMeals(api, user, TEST_DATE, ["breakfast", "lunch"]));

    it.each([
      ["open", "2027-01-16T02:59:59.999Z"],
      ["missed", "2027-01-16T03:00Z"],
    ])("reports %s at %s", async (state, time) => {
      api.clock.setTime(time);

      expect(await getDays()).toMatchObject([{ loggedCount: 2, state }]);
    });

    it("counts a meal under review separately", async () => {
      await createMealInStatus(api, user, "under_review", { slot: "dinner" });

      expect(await getDays()).toMatchObject([{ loggedCount: 2, underReviewCount: 1 }]);
    });

    it("accepts the third meal until the later deadline after a westward zone change", async () => {
      api.clock.setTime("2027-01-15T18:00Z");
      await setTimeZone(user, "America/Los_Angeles");
      api.clock.setTime("2027-01-16T10:59Z");

      await createDoneMeals(api, user, TEST_DATE, ["dinner"]);

      expect(await getDays()).toMatchObject([{ state: "held" }]);
    });

    it("stays missed after a westward zone change that follows the deadline", async () => {
      api.clock.setTime("2027-01-16T04:00Z");

      await setTimeZone(user, "America/Los_Angeles");

      expect(await getDays()).toMatchObject([{ state: "missed" }]);
    });
  });
});
