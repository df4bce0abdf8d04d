import { createAccountStore } from "@/shared/storage";

export interface OutgoingMessage {
  id: string;
  text: string;
}

interface ChatState {
  draft: string;
  /** Sent messages that the server's history does not contain yet, oldest first. */
  outbox: OutgoingMessage[];
}

export const useChatStore = createAccountStore<ChatState>("coach-chat", () => ({ draft: "", outbox: [] }));

export function setDraft(draft: string): void {
  useChatStore.setState({ draft });
}

export function addToOutbox(message: OutgoingMessage): void {
  useChatStore.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
}

export function removeFromOutbox(messageIds: string[]): void {
  useChatStore.setState(({ outbox }) => ({ outbox: outbox.filter(message => !messageIds.includes(message.id)) }));
}

/** Prepends the message to any text typed since it was sent. Does nothing if it is not in the outbox. */
export function moveToDraft(messageId: string): void {
  const { draft, outbox } = useChatStore.getState();
  const message = outbox.find(({ id }) => id === messageId);
  if (!message) return;
  setDraft(`${message.text}\n${draft}`.trimEnd());
  removeFromOutbox([messageId]);
}
