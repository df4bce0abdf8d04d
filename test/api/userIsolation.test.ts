import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import {
  createFailedMeal,
  createTestApiWithWorker,
  openReview,
  requestReview,
  approveReview,
  uploadClip,
} from "../clips";
import { createDoneMeals, createTestUser, TEST_DATE } from "../support";
import { listRoutes } from "./routeInventory";

const RANGE_QUERY = `from=${TEST_DATE}&to=2027-01-16`;

const api = await createTestApiWithWorker();
afterAll(api.closeApi);

const owner = await createTestUser(api);
await createDoneMeals(api, owner, "2027-01-16");
const meal = await createFailedMeal(api, owner, { slot: "lunch" });
const clipId = meal.latestClip!.id;
const reviewedMeal = await createFailedMeal(api, owner, { slot: "dinner" });
const review = await openReview(owner, reviewedMeal);
const message = (await owner.sendRequest("POST", "/coach/messages", { text: "How is my streak?" })).json();
const report = (await owner.sendRequest("POST", `/coach/messages/${message.id}/report`, { reason: "wrong" })).json();
const ownerExport = (await owner.sendRequest("GET", "/export")).body;

const otherUser = await createTestUser(api);
const otherMeal = await createFailedMeal(api, otherUser);
const { sendRequest } = otherUser;

// A client-generated id that is in use gives 409. Reviewers' routes give 403 before they read the id.
const ID_CASES = [
  ["PUT /plan", "id", 409, () => sendRequest("PUT", `/plan?${RANGE_QUERY}`, [{ ...meal, slot: "breakfast" }])],
  ["POST /clips", "plannedMealId", 404, () => uploadClip(api, otherUser, meal.id)],
  ["POST /clips", "clipId", 409, () => uploadClip(api, otherUser, otherMeal.id, { clipId })],
  ["GET /clips/{id}/video", "id", 404, () => sendRequest("GET", `/clips/${review.clipId}/video`)],
  ["GET /clips/{id}/thumbnail", "id", 404, () => sendRequest("GET", `/clips/${review.clipId}/thumbnail`)],
  ["GET /clips/{id}/frames/{index}", "id", 404, () => sendRequest("GET", `/clips/${review.clipId}/frames/0`)],
  ["GET /checks", "clipId", 404, () => sendRequest("GET", `/checks?clipId=${clipId}`)],
  ["POST /reviews", "plannedMealId", 404, () => requestReview(otherUser, meal)],
  ["POST /reviews", "clipId", 404, () => sendRequest("POST", "/reviews", { plannedMealId: otherMeal.id, clipId })],
  ["POST /reviews/{id}/decision", "id", 403, () => approveReview(otherUser, review.id)],
  [
    "POST /coach/messages",
    "id",
    409,
    () => sendRequest("POST", "/coach/messages", { id: message.replyToId, text: "Hi" }),
  ],
  ["GET /coach/messages", "before", 404, () => sendRequest("GET", `/coach/messages?before=${message.id}`)],
  [
    "POST /coach/messages/{id}/report",
    "id",
    404,
    () => sendRequest("POST", `/coach/messages/${message.id}/report`, { reason: "other" }),
  ],
  ["POST /coach/reports/{id}/close", "id", 403, () => sendRequest("POST", `/coach/reports/${report.id}/close`)],
] as const;

const routes = await listRoutes(api.app);

describe("a request with another user's id", () => {
  // The worker writes the frames after the review request. Until then their route returns 404 to everyone.
  beforeAll(async () => {
    await vi.waitUntil(
      async () => (await owner.sendRequest("GET", `/clips/${review.clipId}/frames/0`)).statusCode === 200,
      60_000,
    );
  });

  it("has a case for every route with a UUID input", () => {
    const routeNames = routes.filter(route => route.hasUuidInput).map(route => route.name);

    expect(ID_CASES.map(([name]) => name)).toEqual(expect.arrayContaining(routeNames));
  });

  describe.each(ID_CASES)("to %s as %s", (_name, _field, status, sendForeignId) => {
    it(`returns ${status}`, async () => {
      expect((await sendForeignId()).statusCode).toBe(status);
    });

    it("does not change the owner's data", async () => {
      await sendForeignId();

      expect(await owner.sendRequest("GET", "/export")).toMatchObject({ statusCode: 200, body: ownerExport });
    });
  });
});

describe("a read without an id", () => {
  const ownerIds = [owner.id, meal.id, clipId, review.id, message.id, report.id];

  it.each(routes.filter(route => route.method === "GET" && !route.path.includes("{")))(
    "$name returns no id of another user",
    async ({ path }) => {
      expect((await sendRequest("GET", `${path}?${RANGE_QUERY}`)).body).not.toMatch(new RegExp(ownerIds.join("|")));
    },
  );

  it.each([
    ["/days", [{ underReviewCount: 0 }, { loggedCount: 0 }]],
    ["/streak", { longest: 0 }],
    ["/nutrition", { total: { kcal: 0 } }],
  ])("GET %s counts no meal of another user", async (path, expected) => {
    expect((await sendRequest("GET", `${path}?${RANGE_QUERY}`)).json()).toMatchObject(expected);
  });
});
