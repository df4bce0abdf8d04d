import type { CoachMessage } from "@triplate/contract";
import type { OutgoingMessage } from "./chatStore";

export type ChatRow =
  | { type: "user"; id: string; text: string; hasFailed: boolean }
  | { type: "coach"; id: string; text: string; isReported: boolean }
  | { type: "typing"; id: string };

/** A user message has failed when it has no reply and is not the one being sent. */
export function buildChatRows(history: CoachMessage[], outbox: OutgoingMessage[], sendingId?: string): ChatRow[] {
  const answeredIds = new Set(history.map(message => message.replyToId));
  const unsyncedMessages = outbox.filter(message => !history.some(({ id }) => id === message.id));

  function buildUserRow({ id, text }: OutgoingMessage): ChatRow {
    return { type: "user", id, text, hasFailed: !answeredIds.has(id) && id !== sendingId };
  }

  function buildHistoryRow({ id, role, text, reported }: CoachMessage): ChatRow {
    return role === "user" ? buildUserRow({ id, text }) : { type: "coach", id, text, isReported: reported };
  }

  const rows = [...history.map(buildHistoryRow), ...unsyncedMessages.map(buildUserRow)];
  const isAwaitingReply = sendingId !== undefined && !answeredIds.has(sendingId);
  return isAwaitingReply ? [...rows, { type: "typing", id: "typing" }] : rows;
}
