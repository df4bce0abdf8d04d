import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { createTestApi, createTestUser, REVIEWER_EMAIL } from "../../../../test/support";
import {
  createMessageReport,
  listCoachMessages,
  reportCoachMessage,
  sendCoachMessage,
} from "../../../../test/support/testCoach";
import { users } from "../users";
import { messageReports } from "./models";

const api = await createTestApi();
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });
let user;

async function listOpenReports() {
  return (await reviewer.sendRequest("GET", "/coach/reports")).json();
}

function closeReport(reportId, sender = reviewer) {
  return sender.sendRequest("POST", `/coach/reports/${reportId}/close`);
}

beforeEach(async () => {
  await api.database.delete(messageReports);
  user = await createTestUser(api);
});

afterAll(api.closeApi);

describe("POST /coach/messages/:id/report", () => {
  it("creates an open report", async () => {
    const report = await createMessageReport(user, { reason: "wrong", note: " Not true " });

    expect(report).toMatchObject({ reason: "wrong", note: "Not true", state: "open" });
  });

  it("sets `reported` on the coach message only", async () => {
    await createMessageReport(user, { reason: "wrong" });

    expect(await listCoachMessages(user)).toMatchObject([{ reported: false }, { role: "coach", reported: true }]);
  });

  it("stores a blank note as null", async () => {
    expect((await createMessageReport(user, { reason: "other", note: " " })).note).toBeNull();
  });

  it("returns the first report for a repeated request", async () => {
    const report = await createMessageReport(user, { reason: "wrong" });

    expect((await reportCoachMessage(user, report.messageId, { reason: "other" })).json()).toEqual(report);
  });

  it.each([
    ["an unknown reason", { reason: "boring" }],
    ["an oversized note", { reason: "wrong", note: "a".repeat(501) }],
  ])("returns 400 for %s", async (_title, body) => {
    expect((await reportCoachMessage(user, randomUUID(), body)).statusCode).toBe(400);
  });

  it("returns 404 for a message with role user", async () => {
    const { replyToId } = (await sendCoachMessage(user)).json();

    expect((await reportCoachMessage(user, replyToId, { reason: "wrong" })).statusCode).toBe(404);
  });

  it("returns 404 for another user's message", async () => {
    const { id } = (await sendCoachMessage(user)).json();

    expect((await reportCoachMessage(reviewer, id, { reason: "wrong" })).statusCode).toBe(404);
  });
});

describe("GET /coach/reports", () => {
  it("returns the exchange and no user field", async () => {
    const report = await createMessageReport(user, { reason: "wrong" });
    const [message, reply] = await listCoachMessages(user);

    expect(await listOpenReports()).toEqual([{ ...report, userText: message.text, coachText: reply.text }]);
  });

  it("orders by harmful, then by creation time", async () => {
    for (const reason of ["other", "wrong", "harmful"]) {
      await createMessageReport(user, { reason });
      api.clock.advanceTime({ minutes: 1 });
    }

    expect((await listOpenReports()).map(report => report.reason)).toEqual(["harmful", "other", "wrong"]);
  });

  it("omits the reports of a deleted account", async () => {
    await createMessageReport(user, { reason: "wrong" });
    await api.database
      .update(users)
      .set({ deletionRequestedAt: api.clock.getCurrentTime() })
      .where(eq(users.id, user.id));

    expect(await listOpenReports()).toEqual([]);
  });

  it("returns 403 for a non-reviewer", async () => {
    expect((await user.sendRequest("GET", "/coach/reports")).statusCode).toBe(403);
  });
});

describe("POST /coach/reports/:id/close", () => {
  it("removes the report from the queue", async () => {
    const report = await createMessageReport(user, { reason: "wrong" });

    expect((await closeReport(report.id)).json().state).toBe("closed");
    expect(await listOpenReports()).toEqual([]);
  });

  it("returns 404 for an unknown id", async () => {
    expect((await closeReport(randomUUID())).statusCode).toBe(404);
  });

  it("returns 403 for a non-reviewer", async () => {
    const report = await createMessageReport(user, { reason: "wrong" });

    expect((await closeReport(report.id, user)).statusCode).toBe(403);
  });
});
