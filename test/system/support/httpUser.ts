import assert from "node:assert/strict";
import { MEAL_SLOTS, type CheckResult, type PlannedMeal } from "@triplate/contract";
import { createUniqueEmail, type SmtpInbox } from "../../support";

export interface HttpUser {
  authorization: string;
  /** Asserts status 200. */
  fetchJson<Body>(method: string, path: string, body?: unknown): Promise<Body>;
}

function sendJson(method: string, url: string, body: unknown, authorization = ""): Promise<Response> {
  return fetch(url, {
    method,
    headers: { authorization, "content-type": "application/json" },
    body: JSON.stringify(body),
  });
}

async function readJson(response: Response) {
  const text = await response.text();
  assert.equal(response.status, 200, text);
  return JSON.parse(text);
}

/** Signs a new user in at a server in another process. The account's time zone is UTC. */
export async function createHttpUser(baseUrl: string, inbox: SmtpInbox): Promise<HttpUser> {
  const email = createUniqueEmail();
  await sendJson("POST", `${baseUrl}/auth/email`, { email });
  const session = await readJson(
    await sendJson("POST", `${baseUrl}/auth/email`, { email, code: inbox.getSignInCode(email) }),
  );
  const authorization = `Bearer ${session.sessionToken}`;
  return {
    authorization,
    fetchJson: async (method, path, body) => readJson(await sendJson(method, baseUrl + path, body, authorization)),
  };
}

/** Fills today's slots, from breakfast on, with `dishIds`. */
export function planToday(user: HttpUser, dishIds: string[]): Promise<PlannedMeal[]> {
  const date = new Date().toISOString().slice(0, 10);
  const edits = dishIds.map((dishId, index) => ({ date, slot: MEAL_SLOTS[index], dishId }));
  return user.fetchJson("PUT", `/plan?from=${date}&to=${date}`, edits);
}

export async function pollVerdict(baseUrl: string, user: HttpUser, clipId: string): Promise<CheckResult> {
  const response = await fetch(`${baseUrl}/checks?clipId=${clipId}`, {
    headers: { authorization: user.authorization },
  });
  return response.status === 202 ? pollVerdict(baseUrl, user, clipId) : readJson(response);
}

export async function postClip(baseUrl: string, user: HttpUser, body: FormData): Promise<string> {
  const response = await fetch(`${baseUrl}/clips`, {
    method: "POST",
    headers: { authorization: user.authorization },
    body,
  });
  return (await readJson(response)).clipId;
}
