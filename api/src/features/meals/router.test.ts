import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  createMealInStatus,
  createTestApi,
  createTestUser,
  planMeal,
  TEST_DATE,
  TEST_TIME,
  type TestUser,
} from "../../../../test/support";
import { dishes } from "../dishes";

const PLAN_URL = "/plan?from=2027-01-14&to=2027-01-22";

const api = await createTestApi();
afterAll(api.closeApi);

let user: TestUser;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  user = await createTestUser(api);
});

async function putEdits(...edits: object[]) {
  const body = edits.map(edit => ({ date: TEST_DATE, slot: "lunch", dishId: "ramen", ...edit }));
  return (await user.sendRequest("PUT", PLAN_URL, body)).json();
}

async function getPlan(url = PLAN_URL) {
  return (await user.sendRequest("GET", url)).json();
}

describe("GET /plan", () => {
  it("orders meals by date and slot", async () => {
    await putEdits({ date: "2027-01-16", slot: "breakfast" }, { slot: "dinner" }, { slot: "lunch" });

    expect(await getPlan()).toMatchObject([{ slot: "lunch" }, { slot: "dinner" }, { date: "2027-01-16" }]);
  });

  it("omits meals outside the range", async () => {
    await putEdits({ date: "2027-01-15" }, { date: "2027-01-16" }, { date: "2027-01-17" });

    expect(await getPlan("/plan?from=2027-01-16&to=2027-01-16")).toMatchObject([{ date: "2027-01-16" }]);
  });

  it.each([
    "",
    "from=2027-01-16&to=2027-01-15",
    "from=2027-02-30&to=2027-03-01",
    "from=0000-01-01&to=0000-01-02",
    "from=2000-01-01&to=2100-01-01",
  ])("returns 400 for the query %j", async query => {
    expect(await getPlan(`/plan?${query}`)).toMatchObject({ status: 400, code: "invalid_request" });
  });
});

describe("PUT /plan", () => {
  it("creates a planned meal with the client's id", async () => {
    const id = randomUUID();

    expect(await putEdits({ id })).toEqual([
      {
        id,
        userId: user.id,
        date: TEST_DATE,
        slot: "lunch",
        dishId: "ramen",
        status: "planned",
        updatedAt: TEST_TIME,
        latestClip: null,
      },
    ]);
  });

  it("keeps the meal's id when its dish changes", async () => {
    const { id } = await planMeal(user);

    expect(await putEdits({ id: randomUUID() })).toMatchObject([{ id, dishId: "ramen" }]);
  });

  it("clears only the slot with a null dishId", async () => {
    await putEdits({ slot: "lunch" }, { slot: "dinner" });

    expect(await putEdits({ dishId: null })).toMatchObject([{ slot: "dinner" }]);
  });

  it("resets a failed meal to planned when its dish changes", async () => {
    await createMealInStatus(api, user, "failed");

    expect(await putEdits({})).toMatchObject([{ status: "planned", dishId: "ramen" }]);
  });

  it.each(["failed", "done"] as const)("keeps the status %s when the dish is unchanged", async status => {
    const { dishId } = await createMealInStatus(api, user, status);

    expect(await putEdits({ dishId })).toMatchObject([{ status }]);
  });

  describe.each(["checking", "done", "under_review"] as const)("in status %s", status => {
    it.each(["ramen", null])("returns 409 for the dishId %j", async dishId => {
      await createMealInStatus(api, user, status);

      expect(await putEdits({ dishId })).toMatchObject({ status: 409, code: "slot_locked" });
    });
  });

  it("commits the edits around a rejected one", async () => {
    const lunch = await createMealInStatus(api, user, "done");

    await putEdits({ slot: "breakfast" }, { slot: "lunch" }, { slot: "dinner" });

    expect(await getPlan()).toMatchObject([{ dishId: "ramen" }, lunch, { dishId: "ramen" }]);
  });

  it("lists every rejected edit in the problem", async () => {
    const { rejectedEdits } = await putEdits({ slot: "breakfast", dishId: "unknown" }, {}, { date: "2027-01-01" });

    expect(rejectedEdits).toMatchObject([
      { date: TEST_DATE, slot: "breakfast", code: "unknown_dish" },
      { date: "2027-01-01", slot: "lunch", code: "date_outside_plan" },
    ]);
  });

  it.each([
    ["2027-01-15", "2027-01-16T02:59Z"],
    ["2027-01-21", TEST_TIME],
  ])("accepts the date %s at %s", async (date, time) => {
    api.clock.setTime(time);

    expect(await putEdits({ date })).toMatchObject([{ date }]);
  });

  it.each([
    ["2027-01-15", "2027-01-16T03:00Z"],
    ["2027-01-22", TEST_TIME],
    ["0000-01-01", TEST_TIME],
  ])("returns 422 for the date %s at %s", async (date, time) => {
    api.clock.setTime(time);

    expect(await putEdits({ date })).toMatchObject({ status: 422, code: "date_outside_plan" });
  });

  it("returns 422 for an inactive dish", async () => {
    await api.database.update(dishes).set({ active: false }).where(eq(dishes.id, "udon"));

    expect(await putEdits({ dishId: "udon" })).toMatchObject({ status: 422, code: "unknown_dish" });
  });

  it("returns 409 for the id of another slot's meal", async () => {
    const { id } = await planMeal(user, { slot: "dinner" });

    expect(await putEdits({ id })).toMatchObject({ status: 409, code: "id_conflict" });
  });

  it("serializes concurrent edits of an empty slot", async () => {
    const responses = await Promise.all(["ramen", "idli", "bagel"].map(dishId => putEdits({ dishId })));

    expect(new Set(responses.map(([meal]) => meal.id)).size).toBe(1);
  });
});
