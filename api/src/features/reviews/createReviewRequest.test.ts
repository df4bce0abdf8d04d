import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  checkMeal,
  createFailedMeal,
  createTestApiWithWorker,
  createUniqueClip,
  fetchMeal,
  openReview,
  rejectReview,
  requestReview,
} from "../../../../test/clips";
import { createTestUser, planMeal, REVIEWER_EMAIL, TEST_TIME } from "../../../../test/support";

const api = await createTestApiWithWorker();
afterAll(api.closeApi);
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });
const file = createUniqueClip();

let user, meal;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  user = await createTestUser(api);
  meal = await createFailedMeal(api, user, { file });
});

describe("POST /reviews", () => {
  it("returns an open review", async () => {
    expect((await requestReview(user, meal)).json()).toEqual({
      id: expect.any(String),
      plannedMealId: meal.id,
      clipId: meal.latestClip.id,
      state: "open",
      reason: null,
      createdAt: TEST_TIME,
      resolvedAt: null,
    });
  });

  it("sets the meal to under_review", async () => {
    await openReview(user, meal);

    expect(await fetchMeal(user, meal)).toMatchObject({
      status: "under_review",
      latestClip: { review: { state: "open" } },
    });
  });

  it("returns 409 when the meal has an open review", async () => {
    await openReview(user, meal);

    expect((await requestReview(user, meal)).json()).toMatchObject({ status: 409, code: "review_already_open" });
  });

  it("accepts one of two concurrent requests", async () => {
    const responses = await Promise.all([requestReview(user, meal), requestReview(user, meal)]);

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 409]);
  });

  it("returns 409 for a rejected clip", async () => {
    await rejectReview(reviewer, (await openReview(user, meal)).id);

    expect((await requestReview(user, meal)).json()).toMatchObject({ status: 409, code: "clip_already_reviewed" });
  });

  it("accepts a new clip of a meal whose previous clip was rejected", async () => {
    await rejectReview(reviewer, (await openReview(user, meal)).id);

    expect((await requestReview(user, await createFailedMeal(api, user))).statusCode).toBe(200);
  });

  it("returns 409 for a clip that a newer clip replaced", async () => {
    await createFailedMeal(api, user);

    expect((await requestReview(user, meal)).json()).toMatchObject({ status: 409, code: "clip_not_reviewable" });
  });

  it("returns 409 after the dish has changed", async () => {
    await planMeal(user, { dishId: "udon" });

    expect((await requestReview(user, meal)).json()).toMatchObject({ status: 409, code: "clip_not_reviewable" });
  });

  it("returns 409 for a clip that passed", async () => {
    const doneMeal = await checkMeal(api, user, meal);

    expect((await requestReview(user, doneMeal)).json()).toMatchObject({ status: 409, code: "clip_not_reviewable" });
  });

  it("returns 409 when the clip's file has since completed another meal", async () => {
    await checkMeal(api, user, await planMeal(user, { slot: "dinner" }), { file });

    expect((await requestReview(user, meal)).json()).toMatchObject({ status: 409, code: "duplicate_video" });
  });

  it("accepts a request on the seventh day after the meal's date", async () => {
    api.clock.setTime("2027-01-22T23:59:59Z");

    expect((await requestReview(user, meal)).statusCode).toBe(200);
  });

  it("returns 422 on the eighth day", async () => {
    api.clock.setTime("2027-01-23T00:00:00Z");

    expect((await requestReview(user, meal)).json()).toMatchObject({ status: 422, code: "review_window_closed" });
  });

  it("returns 404 for another user's meal", async () => {
    expect((await requestReview(await createTestUser(api), meal)).statusCode).toBe(404);
  });
});
