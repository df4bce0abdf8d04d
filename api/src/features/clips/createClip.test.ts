import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it, vi } from "vitest";
import {
  checkMeal,
  createClipForm,
  createFailedMeal,
  createTestApiWithWorker,
  createUniqueClip,
  fetchMeal,
  uploadClip,
  waitForVerdict,
} from "../../../../test/clips";
import { createMealInStatus, createTestUser, planMeal, TEST_TIME } from "../../../../test/support";
import { mealClips } from "./models";

const UPLOADS_PER_HOUR = 6;
const api = await createTestApiWithWorker({
  environment: { CLIP_UPLOADS_PER_HOUR: String(UPLOADS_PER_HOUR), LOG_LEVEL: "silent" },
});
afterAll(api.closeApi);

let user;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  user = await createTestUser(api);
});

describe("POST /clips", () => {
  it.each(["checking", "under_review", "done"])("returns 409 for a meal in status %s", async status => {
    const meal = await createMealInStatus(api, user, status);

    expect((await uploadClip(api, user, meal.id)).json()).toMatchObject({ status: 409, code: "invalid_meal_status" });
  });

  it("returns 404 for another user's meal", async () => {
    const meal = await planMeal(await createTestUser(api));

    expect((await uploadClip(api, user, meal.id)).statusCode).toBe(404);
  });

  it("rolls back when media storage fails", async () => {
    const meal = await planMeal(user);
    vi.spyOn(api.mediaStorage, "saveFile").mockRejectedValueOnce(new Error("disk is full"));

    const response = await uploadClip(api, user, meal.id);

    expect([response.statusCode, await fetchMeal(user, meal)]).toEqual([500, meal]);
  });
});

describe("POST /clips rate limit", () => {
  beforeEach(async () => {
    for (let count = 0; count < UPLOADS_PER_HOUR; count++) await uploadClip(api, user, randomUUID());
  });

  it("returns 429 over CLIP_UPLOADS_PER_HOUR", async () => {
    const response = await uploadClip(api, user, (await planMeal(user)).id);

    expect(response.json()).toMatchObject({ status: 429, code: "rate_limited" });
  });

  it("counts each user separately", async () => {
    const otherUser = await createTestUser(api);

    expect((await uploadClip(api, otherUser, (await planMeal(otherUser)).id)).statusCode).toBe(200);
  });
});

describe("POST /clips idempotency", () => {
  it.each([
    ["with", randomUUID()],
    ["without", undefined],
  ])("creates one clip for concurrent identical requests %s clipId", async (_description, clipId) => {
    const meal = await planMeal(user);
    const file = createUniqueClip();

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => uploadClip(api, user, meal.id, { clipId, file })),
    );

    const clips = await api.database.select().from(mealClips).where(eq(mealClips.userId, user.id));
    expect(clips).toHaveLength(1);
    expect(responses.map(response => response.json().clipId)).toEqual(Array(4).fill(clips[0].id));
  });

  it("does not check a failed clip again when its request is repeated", async () => {
    const meal = await createFailedMeal(api, user);

    await uploadClip(api, user, meal.id, { clipId: meal.latestClip.id });

    expect(await fetchMeal(user, meal)).toEqual(meal);
  });

  it("returns the existing clip after the date has closed", async () => {
    const clipId = randomUUID();
    const meal = await checkMeal(api, user, await planMeal(user), { clipId });
    api.clock.advanceTime({ days: 1 });

    expect((await uploadClip(api, user, meal.id, { clipId })).json()).toEqual({ clipId });
  });

  it("returns 409 for the clipId of another meal", async () => {
    const lunch = await checkMeal(api, user, await planMeal(user));
    const dinner = await planMeal(user, { slot: "dinner" });

    const response = await uploadClip(api, user, dinner.id, { clipId: lunch.latestClip.id });

    expect(response.json()).toMatchObject({ status: 409, code: "id_conflict" });
  });
});

describe("POST /clips duplicate detection", () => {
  const file = createUniqueClip();

  it("returns 409 for the file of a done meal", async () => {
    await checkMeal(api, user, await planMeal(user), { file });

    const response = await uploadClip(api, user, (await planMeal(user, { slot: "dinner" })).id, { file });

    expect(response.json()).toMatchObject({ status: 409, code: "duplicate_video" });
  });

  it("accepts one of concurrent uploads of a file to different meals", async () => {
    const meals = [await planMeal(user), await planMeal(user, { slot: "dinner" })];

    const responses = await Promise.all(meals.map(meal => uploadClip(api, user, meal.id, { file })));

    expect(responses.map(response => response.statusCode).sort()).toEqual([200, 409]);
  });

  it("accepts the file of a failed meal", async () => {
    await createFailedMeal(api, user, { file });

    const response = await uploadClip(api, user, (await planMeal(user, { slot: "dinner" })).id, { file });

    expect(response.statusCode).toBe(200);
  });

  it("accepts the file of another user's done meal", async () => {
    const otherUser = await createTestUser(api);
    await checkMeal(api, otherUser, await planMeal(otherUser), { file });

    expect((await uploadClip(api, user, (await planMeal(user)).id, { file })).statusCode).toBe(200);
  });
});

describe("POST /clips logging window of 2027-01-15 UTC", () => {
  async function uploadAtTime(serverTime, capturedAt) {
    const meal = await planMeal(user);
    api.clock.setTime(serverTime);
    return uploadClip(api, user, meal.id, { capturedAt });
  }

  it.each([
    ["an upload in the last second", "2027-01-16T02:59:59Z", "2027-01-15T19:00:00Z"],
    ["a phone clock 5 minutes ahead", "2027-01-16T02:59:00Z", "2027-01-16T03:04:00Z"],
    ["a phone clock 5 minutes behind", "2027-01-15T12:00:00Z", "2027-01-14T23:55:00Z"],
    ["a capturedAt with a UTC offset", "2027-01-15T12:00:00Z", "2027-01-15T17:45:00+05:45"],
  ])("accepts %s", async (_description, serverTime, capturedAt) => {
    expect((await uploadAtTime(serverTime, capturedAt)).statusCode).toBe(200);
  });

  it.each([
    ["an upload at closesAt", "2027-01-16T03:00:00Z", "2027-01-15T19:00:00Z"],
    ["a capturedAt over 5 minutes before opensAt", "2027-01-15T12:00:00Z", "2027-01-14T23:54:59Z"],
    ["a capturedAt over 5 minutes in the future", "2027-01-15T12:00:00Z", "2027-01-15T12:05:01Z"],
  ])("returns 422 for %s", async (_description, serverTime, capturedAt) => {
    expect((await uploadAtTime(serverTime, capturedAt)).json()).toMatchObject({ status: 422, code: "window_closed" });
  });

  it("returns 422 for a meal of a future date", async () => {
    const meal = await planMeal(user, { date: "2027-01-16" });

    expect((await uploadClip(api, user, meal.id)).json()).toMatchObject({ status: 422, code: "window_closed" });
  });

  it("uses the time zone of the account", async () => {
    user = await createTestUser(api, { timeZone: "America/Los_Angeles" });

    expect((await uploadAtTime("2027-01-16T10:59:00Z", "2027-01-16T10:58:00Z")).statusCode).toBe(200);
  });

  it("completes a meal whose upload began before closesAt and ended after it", async () => {
    const meal = await planMeal(user);
    api.clock.setTime("2027-01-16T02:59:59Z");
    const form = new Response(createClipForm(createUniqueClip(), { plannedMealId: meal.id, capturedAt: TEST_TIME }));
    async function* streamBodyAfterClosing() {
      api.clock.setTime("2027-01-16T03:04:00Z");
      yield Buffer.from(await form.arrayBuffer());
    }

    const response = await api.app.inject({
      method: "POST",
      url: "/clips",
      headers: { ...(await user.getAuthHeaders()), "content-type": form.headers.get("content-type") },
      body: Readable.from(streamBodyAfterClosing()),
    });
    await waitForVerdict(user, response.json().clipId);

    expect((await fetchMeal(user, meal)).status).toBe("done");
  });
});
