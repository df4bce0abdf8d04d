import { randomUUID } from "node:crypto";
import { DEFAULT_MEAL_TIMES } from "@triplate/contract";
import type { DevBackend } from "./devBackend";

/** Signs in and onboards a user over HTTP, in UTC. `client` is an axios instance that sends the session token. */
export async function createApiUser(backend: DevBackend, email = `${randomUUID()}@example.com`) {
  const [code] = await Promise.all([backend.waitForSignInCode(email), backend.client.post("/auth/email", { email })]);
  const { data: session } = await backend.client.post("/auth/email", { email, code });
  const client = backend.client.create({ headers: { authorization: `Bearer ${session.sessionToken}` } });
  const remindersOn = { breakfast: true, lunch: true, dinner: true };
  await client.put("/settings", { timeZone: "UTC", ...DEFAULT_MEAL_TIMES, remindersOn });

  const { data: devState } = await client.get("/dev/state");
  const today = new Date(Date.now() + devState.clockOffsetMs).toISOString().slice(0, 10);
  return {
    email,
    client,
    today,
    planMeal: (slot: string, dishId: string, date = today) =>
      client.put(`/plan?from=${date}&to=${date}`, [{ date, slot, dishId }]),
  };
}
