import { randomUUID } from "node:crypto";
import { addDaysToDate } from "@triplate/contract";
import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { localPurchaseVerifier } from "../../../../dev/billing/localPurchaseVerifier";
import { encodeReceipt, type LocalSubscription } from "../../../../dev/billing/localReceipt";
import {
  createTestApi,
  createTestUser,
  TEST_DATE,
  TEST_TIME,
  type TestApi,
  type TestUser,
} from "../../../../test/support";
import { users } from "../users";
import { purchases } from "./models";

let api: TestApi;
let purchaser: TestUser;
let purchaseId: string;

beforeAll(async () => {
  api = await createTestApi({ dependencies: { purchaseVerifier: localPurchaseVerifier } });
});
afterAll(() => api.closeApi());
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  purchaser = await createTestUser(api);
  purchaseId = randomUUID();
});

function getTimeOnDay(dayIndex: number) {
  return new Date(Date.parse(TEST_TIME) + dayIndex * millisecondsInDay);
}

type ReceiptOptions = Partial<LocalSubscription> & { issueDay?: number; expiryDay?: number };

function createReceipt({ issueDay = 0, expiryDay = 30, ...overrides }: ReceiptOptions = {}) {
  return encodeReceipt({
    purchaseId,
    purchaserId: purchaser.id,
    state: "renewing",
    issuedAtMs: getTimeOnDay(issueDay).getTime(),
    expiresAtMs: getTimeOnDay(expiryDay).getTime(),
    ...overrides,
  });
}

function submitReceipt(user: TestUser, options?: ReceiptOptions) {
  return user.sendRequest("POST", "/purchases", { receipt: createReceipt(options) });
}

async function getProfile(user: TestUser) {
  return (await user.sendRequest("GET", "/me")).json();
}

async function requestDeletion(user: TestUser) {
  await api.database
    .update(users)
    .set({ deletionRequestedAt: getTimeOnDay(0) })
    .where(eq(users.id, user.id));
}

describe("receipt validation", () => {
  it("returns the premium user for a valid receipt", async () => {
    const response = await submitReceipt(purchaser);

    expect(response.json()).toMatchObject({ id: purchaser.id, premium: true, premiumUntil: getTimeOnDay(30).toJSON() });
  });

  it("returns 401 without a session token", async () => {
    const response = await api.app.inject().post("/purchases").body({ receipt: createReceipt() });

    expect(response.statusCode).toBe(401);
  });

  it.each([
    ["missing", { premium: true }],
    ["empty", { receipt: "" }],
    ["oversized", { receipt: "a".repeat(65_537) }],
  ])("returns 400 when the receipt is %s", async (_description, body) => {
    expect((await purchaser.sendRequest("POST", "/purchases", body)).statusCode).toBe(400);
  });

  it("returns 422 for a receipt whose payload was edited", async () => {
    const receipt = createReceipt({ state: "refunded" }).replace("refunded", "renewing");

    const response = await purchaser.sendRequest("POST", "/purchases", { receipt });

    expect(response.json()).toMatchObject({ status: 422, code: "invalid_receipt" });
  });

  it("ignores premiumUntil in the request body", async () => {
    const body = { receipt: createReceipt(), premiumUntil: getTimeOnDay(999).toJSON() };

    const response = await purchaser.sendRequest("POST", "/purchases", body);

    expect(response.json().premiumUntil).toBe(getTimeOnDay(30).toJSON());
  });

  it("returns 503 when the verifier rejects", async () => {
    vi.spyOn(localPurchaseVerifier, "verifyReceipt").mockRejectedValueOnce(new Error("store request timed out"));

    expect((await submitReceipt(purchaser)).json()).toMatchObject({ status: 503, code: "service_unavailable" });
  });

  it("returns 422 when no verifier is injected", async () => {
    const apiWithoutVerifier = await createTestApi({ dependencies: { purchaseVerifier: undefined } });
    onTestFinished(() => apiWithoutVerifier.closeApi());
    const user = await createTestUser(apiWithoutVerifier);

    const response = await submitReceipt(user, { purchaserId: user.id });

    expect(response.json()).toMatchObject({ status: 422, code: "invalid_receipt" });
  });
});

describe("subscription lifecycle", () => {
  beforeEach(async () => {
    await submitReceipt(purchaser);
  });

  it("allows a 90-day nutrition range", async () => {
    const response = await purchaser.sendRequest(
      "GET",
      `/nutrition?from=${addDaysToDate(TEST_DATE, -89)}&to=${TEST_DATE}`,
    );

    expect(response.json().days).toHaveLength(90);
  });

  it("extends premiumUntil on renewal", async () => {
    const response = await submitReceipt(purchaser, { issueDay: 30, expiryDay: 60 });

    expect(response.json().premiumUntil).toBe(getTimeOnDay(60).toJSON());
  });

  it("clears premium on a refund", async () => {
    const response = await submitReceipt(purchaser, { issueDay: 1, state: "refunded" });

    expect(response.json()).toMatchObject({ premium: false, premiumUntil: null });
  });

  it.each([
    [true, -1],
    [false, 0],
  ])("reports premium %s at %i ms from a non-renewing expiry", async (expectedPremium, offsetMs) => {
    await submitReceipt(purchaser, { issueDay: 7, state: "not_renewing" });

    api.clock.setTime(new Date(getTimeOnDay(30).getTime() + offsetMs));

    expect((await getProfile(purchaser)).premium).toBe(expectedPremium);
  });

  it("keeps the expiry of a second purchase when the first is refunded", async () => {
    await submitReceipt(purchaser, { purchaseId: randomUUID(), expiryDay: 10 });

    const response = await submitReceipt(purchaser, { issueDay: 1, state: "refunded" });

    expect(response.json().premiumUntil).toBe(getTimeOnDay(10).toJSON());
  });
});

describe("ordering and concurrency", () => {
  it("stores one row for concurrent submissions of one receipt", async () => {
    const responses = await Promise.all(Array.from({ length: 8 }, () => submitReceipt(purchaser)));

    expect(responses.map(response => response.statusCode)).toEqual(Array(8).fill(200));
    expect(await api.database.$count(purchases, eq(purchases.userId, purchaser.id))).toBe(1);
  });

  it("ignores a receipt issued before a stored renewal", async () => {
    await submitReceipt(purchaser, { issueDay: 30, expiryDay: 60 });

    expect((await submitReceipt(purchaser)).json().premiumUntil).toBe(getTimeOnDay(60).toJSON());
  });

  it("ignores a receipt issued before a stored refund", async () => {
    await submitReceipt(purchaser, { issueDay: 1, state: "refunded" });

    expect((await submitReceipt(purchaser)).json().premium).toBe(false);
  });

  it("converges on the latest receipt of each purchase under concurrent submission", async () => {
    const receiptArbitrary = fc.record({
      purchaseIndex: fc.nat(2),
      issueDay: fc.nat(50),
      expiryDay: fc.integer({ min: 1, max: 90 }),
      state: fc.constantFrom("renewing", "refunded"),
    });
    const historyArbitrary = fc.uniqueArray(receiptArbitrary, { selector: receipt => receipt.issueDay, minLength: 2 });

    const property = fc.asyncProperty(historyArbitrary, async history => {
      const user = await createTestUser(api);
      await Promise.all(
        history.map(({ purchaseIndex, ...options }) =>
          submitReceipt(user, { ...options, purchaserId: user.id, purchaseId: `${user.id}-${purchaseIndex}` }),
        ),
      );

      const sortedHistory = history.toSorted((first, second) => first.issueDay - second.issueDay);
      const latestReceipts = [...new Map(sortedHistory.map(receipt => [receipt.purchaseIndex, receipt])).values()];
      const expiryDays = latestReceipts.filter(({ state }) => state !== "refunded").map(({ expiryDay }) => expiryDay);
      const expectedExpiry = expiryDays.length > 0 ? getTimeOnDay(Math.max(...expiryDays)).toJSON() : null;
      expect((await getProfile(user)).premiumUntil).toBe(expectedExpiry);
    });
    await fc.assert(property, { seed: 7, numRuns: 25 });
  });
});

describe("ownership", () => {
  let otherUser: TestUser;

  beforeEach(async () => {
    otherUser = await createTestUser(api);
  });

  it("returns 409 to a submitter who is not the purchaser", async () => {
    const response = await submitReceipt(otherUser);

    expect(response.json()).toMatchObject({ status: 409, code: "purchase_linked_to_other_account" });
  });

  it("credits only the purchaser when another account submits first", async () => {
    await submitReceipt(otherUser);

    expect((await getProfile(purchaser)).premium).toBe(true);
    expect((await getProfile(otherUser)).premium).toBe(false);
  });

  it("transfers the purchase to the purchaser of a newer receipt", async () => {
    await submitReceipt(purchaser);

    await submitReceipt(otherUser, { purchaserId: otherUser.id, issueDay: 1 });

    expect((await getProfile(otherUser)).premium).toBe(true);
    expect((await getProfile(purchaser)).premium).toBe(false);
  });

  it("does not transfer the purchase back on an outdated receipt", async () => {
    await submitReceipt(otherUser, { purchaserId: otherUser.id, issueDay: 1 });

    expect((await submitReceipt(purchaser)).statusCode).toBe(409);
  });

  it("releases the purchase when its owner requests deletion", async () => {
    await submitReceipt(purchaser);
    await requestDeletion(purchaser);

    expect((await submitReceipt(otherUser)).json()).toMatchObject({ id: otherUser.id, premium: true });
  });

  it("assigns a released purchase to one of several concurrent submitters", async () => {
    await requestDeletion(purchaser);
    const submitters = [otherUser, await createTestUser(api), await createTestUser(api)];

    const responses = await Promise.all(submitters.map(user => submitReceipt(user)));

    expect(responses.map(response => response.statusCode).toSorted()).toEqual([200, 409, 409]);
  });

  it("retains a refund after the owner's row is deleted", async () => {
    await submitReceipt(purchaser, { issueDay: 1, state: "refunded" });
    await api.database.delete(users).where(eq(users.id, purchaser.id));

    expect((await submitReceipt(otherUser)).json().premium).toBe(false);
  });
});
