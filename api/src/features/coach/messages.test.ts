import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import {
  createDoneMeals,
  createTestApi,
  createTestUser,
  planMeal,
  TEST_DATE,
  TEST_TIME,
} from "../../../../test/support";
import { exhaustFreeMessages, listCoachMessages, sendCoachMessage } from "../../../../test/support/testCoach";
import { users } from "../users";
import { CRISIS_REPLY } from "./safety/fixedReplies";

const api = await createTestApi({ environment: { SIGN_IN_REQUESTS_PER_HOUR: "1000" } });
let user;

function setPremiumUntil(isoTime) {
  return api.database
    .update(users)
    .set({ premiumUntil: new Date(isoTime) })
    .where(eq(users.id, user.id));
}

beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  user = await createTestUser(api);
});

afterAll(api.closeApi);

describe("POST /coach/messages", () => {
  it("stores the message and its reply", async () => {
    const text = "hi 🐺\n<b>Fen</b>";

    const reply = (await sendCoachMessage(user, text)).json();

    expect(await listCoachMessages(user)).toMatchObject([
      { id: reply.replyToId, role: "user", text },
      { id: reply.id, role: "coach", text: reply.text, reported: false },
    ]);
  });

  it.each([
    ["blank", "  "],
    ["oversized", "a".repeat(1001)],
    ["non-string", 5],
    ["NUL-containing", "a\0b"],
  ])("returns 400 for %s text", async (_title, text) => {
    expect((await sendCoachMessage(user, text)).statusCode).toBe(400);
  });

  it("varies the reply to a repeated message", async () => {
    const firstReply = (await sendCoachMessage(user, "hi")).json();
    const secondReply = (await sendCoachMessage(user, "hi")).json();

    expect(secondReply.text).not.toBe(firstReply.text);
  });
});

describe("day summary", () => {
  it("contains the statuses of today's meals", async () => {
    await createDoneMeals(api, user, TEST_DATE, ["breakfast"]);
    await planMeal(user, { slot: "lunch" });

    const reply = (await sendCoachMessage(user, "progress")).json();

    expect(reply.text).toContain("breakfast is done, lunch is still to film and dinner has no dish");
  });

  it("contains the streak", async () => {
    await createDoneMeals(api, user, TEST_DATE);

    expect((await sendCoachMessage(user, "progress")).json().text).toContain("Your streak is 1 day");
  });

  it("selects the current slot in the user's time zone", async () => {
    const tokyoUser = await createTestUser(api, { timeZone: "Asia/Tokyo" });
    await planMeal(tokyoUser, { slot: "dinner" });

    expect((await sendCoachMessage(tokyoUser, "next")).json().text).toMatch(/dinner: Spaghetti bolognese/i);
  });

  it("contains yesterday's meals until that date closes", async () => {
    await planMeal(user, { slot: "dinner" });
    api.clock.setTime("2027-01-16T02:59:00Z");

    expect((await sendCoachMessage(user, "next")).json().text).toContain("Yesterday's dinner");
  });
});

describe("idempotency", () => {
  it("stores one exchange for concurrent requests with one id", async () => {
    const id = randomUUID();

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendCoachMessage(user, "hi", id)));

    const [, reply, ...extraMessages] = await listCoachMessages(user);
    expect(extraMessages).toEqual([]);
    expect(responses.map(response => response.json())).toEqual(Array(5).fill(reply));
  });

  it("returns the stored reply for a repeated id after the limit is reached", async () => {
    await exhaustFreeMessages(user);
    const [message, reply] = await listCoachMessages(user);

    expect((await sendCoachMessage(user, message.text, message.id)).json()).toEqual(reply);
  });

  it("returns 409 for a repeated id with different text", async () => {
    const { replyToId } = (await sendCoachMessage(user, "hi")).json();

    expect((await sendCoachMessage(user, "bye", replyToId)).json()).toMatchObject({ status: 409, code: "id_conflict" });
  });

  it("returns 409 for the id of another user's message", async () => {
    const { replyToId } = (await sendCoachMessage(await createTestUser(api), "hi")).json();

    expect((await sendCoachMessage(user, "hi", replyToId)).statusCode).toBe(409);
  });
});

describe("free limit", () => {
  it("returns 429 for message 11 of a date", async () => {
    await exhaustFreeMessages(user);

    expect((await sendCoachMessage(user)).json()).toMatchObject({ status: 429, code: "coach_limit_reached" });
  });

  it("accepts exactly 10 of 30 concurrent messages", async () => {
    const responses = await Promise.all(Array.from({ length: 30 }, () => sendCoachMessage(user)));

    const statusCodes = responses.map(response => response.statusCode).toSorted();
    expect(statusCodes).toEqual([...Array(10).fill(200), ...Array(20).fill(429)]);
    expect(await listCoachMessages(user)).toHaveLength(20);
  });

  it.each([
    ["2027-01-15T14:59:59Z", 429],
    ["2027-01-15T15:00:00Z", 200],
  ])("resets at midnight in Asia/Tokyo: %s returns %i", async (isoTime, expected) => {
    const tokyoUser = await createTestUser(api, { timeZone: "Asia/Tokyo" });
    await exhaustFreeMessages(tokyoUser);
    api.clock.setTime(isoTime);

    expect((await sendCoachMessage(tokyoUser)).statusCode).toBe(expected);
  });

  it.each([
    ["2027-02-15T00:00:00Z", 200],
    ["2027-01-15T11:59:59Z", 429],
  ])("with premiumUntil %s returns %i", async (premiumUntil, expected) => {
    await exhaustFreeMessages(user);
    await setPremiumUntil(premiumUntil);

    expect((await sendCoachMessage(user)).statusCode).toBe(expected);
  });

  it("does not apply to a crisis message", async () => {
    await exhaustFreeMessages(user);

    expect((await sendCoachMessage(user, "i want to hurt myself")).json().text).toBe(CRISIS_REPLY);
  });
});

describe("GET /coach/messages", () => {
  it("returns the latest `limit` messages", async () => {
    await exhaustFreeMessages(user);
    const messages = await listCoachMessages(user);

    expect(await listCoachMessages(user, "?limit=3")).toEqual(messages.slice(-3));
  });

  it("returns the messages that precede `before`", async () => {
    await exhaustFreeMessages(user);
    const messages = await listCoachMessages(user);

    expect(await listCoachMessages(user, `?limit=3&before=${messages[5].id}`)).toEqual(messages.slice(2, 5));
  });

  it("omits other users' messages", async () => {
    await sendCoachMessage(await createTestUser(api));

    expect(await listCoachMessages(user)).toEqual([]);
  });

  it("returns 404 when `before` is another user's message", async () => {
    const { id } = (await sendCoachMessage(await createTestUser(api))).json();

    expect((await user.sendRequest("GET", `/coach/messages?before=${id}`)).statusCode).toBe(404);
  });
});
