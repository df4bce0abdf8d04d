import { MEAL_SLOTS } from "@triplate/contract";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  applyMealEvents,
  createDoneMeals,
  createMealInStatus,
  createTestApi,
  createTestUser,
  TEST_TIME,
  type TestUser,
} from "../../../../test/support";

const api = await createTestApi();
afterAll(api.closeApi);

let user: TestUser;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  user = await createTestUser(api);
});

async function getStreakAt(time: string) {
  api.clock.setTime(time);
  return (await user.sendRequest("GET", "/streak")).json();
}

describe("GET /streak", () => {
  it("returns zeros for a new account", async () => {
    expect(await getStreakAt(TEST_TIME)).toEqual({ userId: user.id, current: 0, longest: 0, lastHeldDate: null });
  });

  it("counts consecutive held dates ending today", async () => {
    await createDoneMeals(api, user, "2027-01-15");
    api.clock.setTime("2027-01-16T19:00Z");
    await createDoneMeals(api, user, "2027-01-16");

    expect(await getStreakAt("2027-01-16T19:00Z")).toMatchObject({
      current: 2,
      longest: 2,
      lastHeldDate: "2027-01-16",
    });
  });

  describe("with a held date followed by a date with two done meals", () => {
    beforeEach(async () => {
      await createDoneMeals(api, user, "2027-01-15");
      await createDoneMeals(api, user, "2027-01-16", ["breakfast", "lunch"]);
    });

    it.each(["2027-01-16T23:59Z", "2027-01-17T02:59:59.999Z"])("keeps current at %s", async time => {
      expect(await getStreakAt(time)).toMatchObject({ current: 1 });
    });

    it("resets current, but not longest, when the window closes", async () => {
      expect(await getStreakAt("2027-01-17T03:00Z")).toMatchObject({ current: 0, longest: 1 });
    });

    it("merges two ranges when a review is approved after the window closed", async () => {
      const dinner = await createMealInStatus(api, user, "under_review", { date: "2027-01-16", slot: "dinner" });
      await createDoneMeals(api, user, "2027-01-17");
      api.clock.setTime("2027-01-18T09:00Z");

      await applyMealEvents(api, dinner.id, ["review_approved"]);

      expect(await getStreakAt("2027-01-18T09:00Z")).toMatchObject({ current: 3, longest: 3 });
    });
  });

  it("keeps current when the date after an open, incomplete date is held", async () => {
    for (const date of ["2027-01-15", "2027-01-16", "2027-01-18"]) await createDoneMeals(api, user, date);

    expect(await getStreakAt("2027-01-18T02:00Z")).toMatchObject({ current: 2 });
  });

  it("counts a date whose three verdicts commit concurrently", async () => {
    const meals = await Promise.all(MEAL_SLOTS.map(slot => createMealInStatus(api, user, "checking", { slot })));

    await Promise.all(meals.map(meal => applyMealEvents(api, meal.id, ["check_passed"])));

    expect(await getStreakAt(TEST_TIME)).toMatchObject({ current: 1 });
  });
});
