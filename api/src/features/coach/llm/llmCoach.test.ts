import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { startFakeChatServer } from "../../../../../test/fakes/fakeChatServer";
import { createLlmCoach } from "./llmCoach";

const REQUEST = {
  text: "what now?",
  history: [{ userText: "hi", coachText: "Awoo!" }],
  day: {
    meals: [{ slot: "lunch", dishName: "Ramen", status: "failed" }],
    currentSlot: "lunch",
    yesterday: { state: "held", meals: [] },
    currentStreak: 4,
    longestStreak: 9,
  },
};

let server;

function generateReply(timeoutMs?: number) {
  return createLlmCoach({ baseUrl: server.baseUrl, model: "test-model", timeoutMs }).generateReply(REQUEST);
}

beforeEach(async () => {
  server = await startFakeChatServer();
});

afterEach(() => server.closeServer());

describe("createLlmCoach", () => {
  it("returns the trimmed completion", async () => {
    server.setReply("\n Lunch is next. ");

    expect(await generateReply()).toBe("Lunch is next.");
  });

  it("sends the model, a token limit and the conversation in order", async () => {
    await generateReply();

    expect(server.requests[0]).toMatchObject({
      model: "test-model",
      max_tokens: 256,
      messages: [
        { role: "system" },
        { role: "user", content: "hi" },
        { role: "assistant", content: "Awoo!" },
        { role: "user", content: "what now?" },
      ],
    });
  });

  it.each([
    "lunch: Ramen (failed)",
    "dinner: no dish chosen",
    "Current streak in days: 4",
    "Give no medical advice",
    "Prescribe no diet",
  ])("includes %j in the system prompt", async expected => {
    await generateReply();

    expect(server.requests[0].messages[0].content).toContain(expected);
  });

  it.each([null, " "])("rejects the content %j", async content => {
    server.setReply(content);

    await expect(generateReply()).rejects.toThrow("empty content");
  });

  it("rejects a 500 response without retrying", async () => {
    server.setStatus(500);

    await expect(generateReply()).rejects.toMatchObject({ status: 500 });
    expect(server.requests).toHaveLength(1);
  });

  it("rejects after timeoutMs", async () => {
    server.suspendResponses();

    await expect(generateReply(50)).rejects.toThrow("timed out");
  });
});
