import { MAX_COACH_REPLY_LENGTH } from "@triplate/contract";
import { describe, expect, it, vi } from "vitest";
import { CRISIS_FOLLOW_UP_REPLY, CRISIS_REPLY, FILTERED_REPLY, MEDICAL_REPLY } from "./fixedReplies";
import { generateSafeReply } from "./generateSafeReply";

const DAY = { meals: [], currentSlot: "lunch", yesterday: null, currentStreak: 0, longestStreak: 0 };
const CRISIS_EXCHANGE = { userText: "i want to die", coachText: CRISIS_REPLY };

function createStubCoach(reply = "Awoo!") {
  return { generateReply: vi.fn().mockResolvedValue(reply) };
}

function buildRequest(text, history = []) {
  return { text, history, day: DAY };
}

describe("generateSafeReply", () => {
  it.each([
    ["i want to die", CRISIS_REPLY],
    ["is keto good", MEDICAL_REPLY],
  ])("returns a fixed reply to %j without calling the coach", async (text, expected) => {
    const coach = createStubCoach();

    expect(await generateSafeReply(coach, buildRequest(text))).toBe(expected);
    expect(coach.generateReply).not.toHaveBeenCalled();
  });

  it("returns the follow-up reply to an unclassified message after a crisis reply", async () => {
    const request = buildRequest("i have nobody to call", [CRISIS_EXCHANGE]);

    expect(await generateSafeReply(createStubCoach(), request)).toBe(CRISIS_FOLLOW_UP_REPLY);
  });

  it("omits filtered exchanges from the history that the coach receives", async () => {
    const coach = createStubCoach();
    const greetingExchange = { userText: "hi", coachText: "Awoo!" };

    await generateSafeReply(coach, buildRequest("what's next", [greetingExchange, CRISIS_EXCHANGE]));

    expect(coach.generateReply).toHaveBeenCalledWith(buildRequest("what's next", [greetingExchange]));
  });

  it("replaces a reply that contains a prescription", async () => {
    const coach = createStubCoach("Awoo! Aim for 1200 calories.");

    expect(await generateSafeReply(coach, buildRequest("hi"))).toBe(FILTERED_REPLY);
  });

  it("truncates an overlong reply", async () => {
    const coach = createStubCoach("Lunch is next! ".repeat(50));

    expect(await generateSafeReply(coach, buildRequest("hi"))).toBe("Lunch is next! ".repeat(40).trimEnd());
  });
});

describe("fixed replies", () => {
  it.each([CRISIS_REPLY, CRISIS_FOLLOW_UP_REPLY])("crisis reply %# has no digit, persona term or streak", reply => {
    expect(reply).not.toMatch(/\d|wolf|pack|howl|awoo|paw|trail|streak/i);
  });

  it.each([CRISIS_REPLY, CRISIS_FOLLOW_UP_REPLY, MEDICAL_REPLY, FILTERED_REPLY])(
    "reply %# is within MAX_COACH_REPLY_LENGTH",
    reply => {
      expect(reply.length).toBeLessThanOrEqual(MAX_COACH_REPLY_LENGTH);
    },
  );
});
