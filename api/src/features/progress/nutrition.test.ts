import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  createMealInStatus,
  createTestApi,
  createTestUser,
  TEST_DATE,
  TEST_TIME,
  type TestUser,
} from "../../../../test/support";
import { dishes } from "../dishes";
import { users } from "../users";

const NUTRIENTS = { kcal: 500, proteinG: 20.1, carbsG: 60, fatG: 0.1 };
const ZERO_NUTRIENTS = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

const api = await createTestApi();
afterAll(api.closeApi);

let user: TestUser;
beforeEach(async () => {
  user = await createTestUser(api);
  await api.database.update(dishes).set(NUTRIENTS);
});

function getNutrition(from = TEST_DATE, to = TEST_DATE) {
  return user.sendRequest("GET", `/nutrition?from=${from}&to=${to}`);
}

describe("GET /nutrition", () => {
  it("sums done meals per date and over the range", async () => {
    await createMealInStatus(api, user, "done", { slot: "lunch" });
    await createMealInStatus(api, user, "done", { slot: "dinner" });
    await createMealInStatus(api, user, "done", { date: "2027-01-17" });

    expect((await getNutrition(TEST_DATE, "2027-01-17")).json()).toEqual({
      days: [
        { date: "2027-01-15", kcal: 1000, proteinG: 40.2, carbsG: 120, fatG: 0.2 },
        { date: "2027-01-16", ...ZERO_NUTRIENTS },
        { date: "2027-01-17", ...NUTRIENTS },
      ],
      total: { kcal: 1500, proteinG: 60.3, carbsG: 180, fatG: 0.3 },
    });
  });

  it.each(["checking", "failed", "under_review"] as const)("excludes a meal in status %s", async status => {
    await createMealInStatus(api, user, status);

    expect((await getNutrition()).json().total).toEqual(ZERO_NUTRIENTS);
  });

  it("uses the snapshot after the dish's nutrients change", async () => {
    await createMealInStatus(api, user, "done");

    await api.database.update(dishes).set({ kcal: 900 });

    expect((await getNutrition()).json().total).toEqual(NUTRIENTS);
  });

  it.each([
    { premiumUntil: null, from: "2027-01-09", status: 200 },
    { premiumUntil: null, from: "2027-01-08", status: 403 },
    { premiumUntil: new Date("2027-02-01"), from: "2026-10-18", status: 200 },
    { premiumUntil: new Date("2027-02-01"), from: "2026-10-17", status: 403 },
    { premiumUntil: new Date(TEST_TIME), from: "2027-01-08", status: 403 },
  ])("returns $status for from=$from with premiumUntil=$premiumUntil", async ({ premiumUntil, from, status }) => {
    await api.database.update(users).set({ premiumUntil }).where(eq(users.id, user.id));

    expect((await getNutrition(from)).statusCode).toBe(status);
  });
});
