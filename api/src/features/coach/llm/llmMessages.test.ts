import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { startFakeChatServer } from "../../../../../test/fakes/fakeChatServer";
import { createTestApi, createTestUser } from "../../../../../test/support";
import { exhaustFreeMessages, listCoachMessages, sendCoachMessage } from "../../../../../test/support/testCoach";
import { CRISIS_REPLY, FILTERED_REPLY } from "../safety/fixedReplies";

const chatServer = await startFakeChatServer();
const api = await createTestApi({
  environment: { LLM_URL: chatServer.baseUrl, LLM_CHAT_MODEL: "test-model", LOG_LEVEL: "silent" },
});
let user;

async function listMessageTexts() {
  return (await listCoachMessages(user)).map(message => message.text);
}

beforeEach(async () => {
  user = await createTestUser(api);
});

afterAll(() => Promise.all([api.closeApi(), chatServer.closeServer()]));

describe("POST /coach/messages with a language model", () => {
  it("returns the model's reply", async () => {
    chatServer.setReply("Lunch awaits.");

    expect((await sendCoachMessage(user)).json().text).toBe("Lunch awaits.");
  });

  it("stores the replacement of a prescriptive reply", async () => {
    chatServer.setReply("Try fasting until noon.");

    await sendCoachMessage(user, "hi");

    expect(await listMessageTexts()).toEqual(["hi", FILTERED_REPLY]);
  });
});

describe("POST /coach/messages with a failing language model", () => {
  beforeEach(() => chatServer.setStatus(500));

  it.each([429, 500])("maps the upstream status %i to 503", async status => {
    chatServer.setStatus(status);

    expect((await sendCoachMessage(user)).json()).toMatchObject({ status: 503, code: "coach_unavailable" });
  });

  it("stores the unanswered message", async () => {
    await sendCoachMessage(user, "hi");

    expect(await listMessageTexts()).toEqual(["hi"]);
  });

  it("does not count unanswered messages toward the limit", async () => {
    await exhaustFreeMessages(user);
    chatServer.setReply("Awoo!");

    expect((await sendCoachMessage(user)).statusCode).toBe(200);
  });

  it("orders a retried message directly before its reply", async () => {
    const id = randomUUID();
    await sendCoachMessage(user, "first", id);
    await sendCoachMessage(user, "second");
    chatServer.setReply("Awoo!");

    await sendCoachMessage(user, "first", id);

    expect(await listMessageTexts()).toEqual(["second", "first", "Awoo!"]);
  });

  it("still answers a crisis message", async () => {
    expect((await sendCoachMessage(user, "i make myself throw up")).json().text).toBe(CRISIS_REPLY);
  });
});
