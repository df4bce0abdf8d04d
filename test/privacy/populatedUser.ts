import { randomUUID } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { identities } from "../../api/src/features/auth";
import { purchases } from "../../api/src/features/premium";
import { checkMeal, createFailedMeal, openReview } from "../clips";
import type { FakeMealChecker } from "../fakes/fakeMealChecker";
import { createTestUser, planMeal, setTimeZone, type TestApi } from "../support";
import { createMessageReport } from "../support/testCoach";

export const EMBEDDING = { modelId: "test-model", vector: [0.5, -0.25, 1] };

/** Creates a user with a row in every table that holds user data, and with media files. */
export async function createPopulatedUser(api: TestApi & { mealChecker: FakeMealChecker }) {
  const user = await createTestUser(api, { timeZone: "Europe/Lisbon" });
  await setTimeZone(user, "Europe/London");

  const failedMeal = await createFailedMeal(api, user, { slot: "breakfast" });
  const review = await openReview(user, failedMeal);
  // The worker runs one job at a time, so this verdict also means that the review's stills are saved.
  api.mealChecker.setVerdict("match", { embedding: EMBEDDING });
  const doneMeal = await checkMeal(api, user, await planMeal(user, { slot: "lunch" }));
  const report = await createMessageReport(user, { reason: "wrong", note: "Not my streak" });

  const issuedAt = api.clock.getCurrentTime();
  const purchase = { id: randomUUID(), issuedAt, expiresAt: addDays(issuedAt, 30), isRefunded: true };
  await api.database.insert(purchases).values({ ...purchase, userId: user.id });
  const identity = { provider: "apple" as const, subject: randomUUID() };
  await api.database.insert(identities).values({ ...identity, userId: user.id });

  return { user, failedMeal, doneMeal, review, report, purchase, identity };
}
