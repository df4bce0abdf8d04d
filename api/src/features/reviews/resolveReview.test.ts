import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  approveReview,
  createFailedMeal,
  createTestApiWithWorker,
  fetchMeal,
  openReview,
  rejectReview,
} from "../../../../test/clips";
import {
  createDoneMeals,
  createTestUser,
  REVIEWER_EMAIL,
  SECOND_REVIEWER_EMAIL,
  TEST_DATE,
  TEST_TIME,
} from "../../../../test/support";
import { mealChecks } from "../checks";

const api = await createTestApiWithWorker();
afterAll(api.closeApi);
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });

let user, meal, review;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  user = await createTestUser(api);
  meal = await createFailedMeal(api, user);
  review = await openReview(user, meal);
});

async function fetchDayState() {
  return (await user.sendRequest("GET", `/days?from=${TEST_DATE}&to=${TEST_DATE}`)).json()[0].state;
}

async function fetchCurrentStreak() {
  return (await user.sendRequest("GET", "/streak")).json().current;
}

describe("POST /reviews/:id/decision", () => {
  it("returns the resolved review", async () => {
    const response = await approveReview(reviewer, review.id);

    expect(response.json()).toEqual({ ...review, state: "approved", resolvedAt: TEST_TIME });
  });

  it("sets the meal to done on approval", async () => {
    await approveReview(reviewer, review.id);

    expect(await fetchMeal(user, meal)).toMatchObject({
      status: "done",
      latestClip: { review: { state: "approved" } },
    });
  });

  it("sets the meal to failed, with the reason, on rejection", async () => {
    await rejectReview(reviewer, review.id, " This is <b>soup</b> 🍲 ");

    expect(await fetchMeal(user, meal)).toMatchObject({
      status: "failed",
      latestClip: { review: { state: "rejected", reason: "This is <b>soup</b> 🍲" } },
    });
  });

  it("adds a MealCheck whose source is reviewer", async () => {
    await approveReview(reviewer, review.id);

    const checks = await api.database
      .select()
      .from(mealChecks)
      .where(eq(mealChecks.clipId, review.clipId))
      .orderBy(mealChecks.source);
    expect(checks).toMatchObject([
      { source: "auto", verdict: "no_match" },
      { source: "reviewer", verdict: "match" },
    ]);
  });

  it("makes the day held on approval of its third meal", async () => {
    await createDoneMeals(api, user, TEST_DATE, ["breakfast", "dinner"]);

    await approveReview(reviewer, review.id);

    expect(await fetchDayState()).toBe("held");
  });

  it("changes a missed day to held", async () => {
    await createDoneMeals(api, user, TEST_DATE, ["breakfast", "dinner"]);
    api.clock.advanceTime({ days: 20 });
    const previousState = await fetchDayState();

    await approveReview(reviewer, review.id);

    expect([previousState, await fetchDayState()]).toEqual(["missed", "held"]);
  });

  it("recalculates the streak on approval after the date has closed", async () => {
    await createDoneMeals(api, user, TEST_DATE, ["breakfast", "dinner"]);
    api.clock.advanceTime({ days: 1 });
    await createDoneMeals(api, user, "2027-01-16");
    const previousStreak = await fetchCurrentStreak();

    await approveReview(reviewer, review.id);

    expect([previousStreak, await fetchCurrentStreak()]).toEqual([1, 2]);
  });

  it("returns 409 for a resolved review", async () => {
    await rejectReview(reviewer, review.id);

    expect((await approveReview(reviewer, review.id)).json()).toMatchObject({
      status: 409,
      code: "review_already_resolved",
    });
  });

  it("applies exactly one of two concurrent decisions", async () => {
    const secondReviewer = await createTestUser(api, { email: SECOND_REVIEWER_EMAIL });

    const [approval, rejection] = await Promise.all([
      approveReview(reviewer, review.id),
      rejectReview(secondReviewer, review.id),
    ]);

    expect([approval.statusCode, rejection.statusCode, (await fetchMeal(user, meal)).status]).toBeOneOf([
      [200, 409, "done"],
      [409, 200, "failed"],
    ]);
  });

  it("returns 400 for a rejection with a blank reason", async () => {
    expect((await rejectReview(reviewer, review.id, "  ")).statusCode).toBe(400);
  });

  it("returns 403 to a user who is not a reviewer", async () => {
    expect((await approveReview(user, review.id)).json()).toMatchObject({ status: 403, code: "reviewer_required" });
  });

  it("returns 403 for the reviewer's own meal", async () => {
    const ownReview = await openReview(reviewer, await createFailedMeal(api, reviewer));

    expect((await approveReview(reviewer, ownReview.id)).json()).toMatchObject({
      status: 403,
      code: "self_review_forbidden",
    });
  });

  it("returns 404 for an unknown id", async () => {
    expect((await approveReview(reviewer, randomUUID())).statusCode).toBe(404);
  });
});
