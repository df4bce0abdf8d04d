import { COACH_PAGE_SIZE, FREE_DAILY_COACH_MESSAGES } from "@triplate/contract";
import { randomUUID } from "node:crypto";
import { createProblemResponse, fakeApi } from "./fakeApi";

function addMessage(fields) {
  const defaults = {
    userId: fakeApi.state.user.id,
    replyToId: null,
    createdAt: new Date().toISOString(),
    reported: false,
  };
  const message = { id: randomUUID(), ...defaults, ...fields };
  fakeApi.state.coachMessages.push(message);
  return message;
}

export function addUnansweredMessage(text, id = randomUUID()) {
  return addMessage({ id, role: "user", text });
}

/** Stores a user message and its reply, and returns the reply. */
export function addExchange(text, id = randomUUID()) {
  fakeApi.state.coachMessages = fakeApi.state.coachMessages.filter(message => message.id !== id);
  addUnansweredMessage(text, id);
  return addMessage({ role: "coach", text: `Reply to ${text}`, replyToId: id });
}

export function installCoachHandlers() {
  const { state } = fakeApi;
  state.coachMessages = [];

  fakeApi.setHandler("GET /coach/messages", ({ query }) => {
    const endIndex = query.before ? state.coachMessages.findIndex(({ id }) => id === query.before) : undefined;
    return { status: 200, body: state.coachMessages.slice(0, endIndex).slice(-COACH_PAGE_SIZE) };
  });

  fakeApi.setHandler("POST /coach/messages", ({ body }) => {
    const replyCount = state.coachMessages.filter(message => message.role === "coach").length;
    if (!state.user.premium && replyCount >= FREE_DAILY_COACH_MESSAGES)
      return createProblemResponse("coach_limit_reached");
    return { status: 200, body: addExchange(body.text, body.id) };
  });

  fakeApi.setHandler("POST /coach/messages/:id/report", ({ params, body }) => {
    state.coachMessages.find(({ id }) => id === params.id).reported = true;
    const createdAt = new Date().toISOString();
    return { status: 200, body: { id: randomUUID(), messageId: params.id, state: "open", createdAt, ...body } };
  });
}
