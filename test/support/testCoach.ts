import {
  FREE_DAILY_COACH_MESSAGES,
  type CoachMessage,
  type MessageReport,
  type MessageReportCreation,
} from "@triplate/contract";
import type { TestUser } from "./testUser";

export function sendCoachMessage(user: TestUser, text = "hi", id?: string) {
  return user.sendRequest("POST", "/coach/messages", { id, text });
}

export async function listCoachMessages(user: TestUser, queryString = ""): Promise<CoachMessage[]> {
  return (await user.sendRequest("GET", `/coach/messages${queryString}`)).json();
}

export async function exhaustFreeMessages(user: TestUser): Promise<void> {
  for (let index = 0; index < FREE_DAILY_COACH_MESSAGES; index++) await sendCoachMessage(user);
}

export function reportCoachMessage(user: TestUser, messageId: string, body: MessageReportCreation) {
  return user.sendRequest("POST", `/coach/messages/${messageId}/report`, body);
}

/** Sends `userText` and reports the reply. */
export async function createMessageReport(
  user: TestUser,
  body: MessageReportCreation,
  userText?: string,
): Promise<MessageReport> {
  const reply = (await sendCoachMessage(user, userText)).json();
  return (await reportCoachMessage(user, reply.id, body)).json();
}
