import { eq } from "drizzle-orm";
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { fetchMeal, requestReview, uploadClip, waitForVerdict } from "../../../../test/clips";
import { createFakeMealChecker } from "../../../../test/fakes/fakeMealChecker";
import { createTestApi, createTestUser, planMeal, TEST_TIME } from "../../../../test/support";
import { extractFrames } from "../../shared/video/extractFrames";
import { startWorker } from "../../worker";
import { claimCheck, setCheckLease } from "../clips";
import { failTimedOutChecks } from "./checkTimeout";
import { mealChecks } from "./models";
import { recordVerdict } from "./recordVerdict";
import { runCheckJob } from "./runCheckJob";

// No worker runs unless a test starts one.
const api = await createTestApi({ environment: { LOG_LEVEL: "silent" } });
afterAll(api.closeApi);

let user, meal, clipId, mealChecker;
beforeEach(async () => {
  api.clock.setTime(TEST_TIME);
  mealChecker = createFakeMealChecker();
  user = await createTestUser(api);
  meal = await planMeal(user);
  clipId = (await uploadClip(api, user, meal.id)).json().clipId;
});

function runAttempt(attemptCount) {
  return runCheckJob({ ...api, mealChecker, extractFrames }, { clipId, attemptCount });
}

function recordMatch() {
  const result = { verdict: "match", confidence: 1, reason: "It matches.", reasonCode: "matched" };
  const verdict = { clip: { id: clipId, plannedMealId: meal.id }, source: "auto", result };
  return api.database.transaction(transaction => recordVerdict(transaction, verdict, api.clock.getCurrentTime()));
}

function waitForTimeout() {
  api.clock.advanceTime({ minutes: 2 });
  return waitForVerdict(user, clipId);
}

describe("pending check", () => {
  it("puts the meal in status checking", async () => {
    expect(await fetchMeal(user, meal)).toMatchObject({ status: "checking", latestClip: { id: clipId, check: null } });
  });

  it("makes GET /checks return 202", async () => {
    expect((await user.sendRequest("GET", `/checks?clipId=${clipId}`)).statusCode).toBe(202);
  });

  it("returns 404 from GET /checks to another user", async () => {
    const otherUser = await createTestUser(api);

    expect((await otherUser.sendRequest("GET", `/checks?clipId=${clipId}`)).statusCode).toBe(404);
  });

  it("runs the checker once for duplicate jobs", async () => {
    await Promise.all([runAttempt(0), runAttempt(0)]);

    expect(mealChecker.inputs).toHaveLength(1);
  });

  it("stores one of two concurrent verdicts", async () => {
    await Promise.all([recordMatch(), recordMatch()]);

    expect(await api.database.$count(mealChecks, eq(mealChecks.clipId, clipId))).toBe(1);
  });

  it("is checked after the lease of an interrupted attempt expires", async () => {
    await claimCheck(api.database, { clipId, attemptCount: 0 });
    await setCheckLease(api.database, clipId, 0);

    onTestFinished((await startWorker({ ...api, mealChecker })).stopWorker);

    expect((await waitForVerdict(user, clipId)).verdict).toBe("match");
  });

  it("fails without a fourth attempt after three interrupted ones", async () => {
    for (const attemptCount of [0, 1, 2]) await claimCheck(api.database, { clipId, attemptCount });

    await runAttempt(3);

    expect((await waitForVerdict(user, clipId)).reasonCode).toBe("check_unavailable");
  });
});

describe("check timeout", () => {
  it("does not apply before two minutes", async () => {
    api.clock.advanceTime({ seconds: 119 });

    await failTimedOutChecks(api.database, api.clock.getCurrentTime());

    expect((await fetchMeal(user, meal)).status).toBe("checking");
  });

  it("records unclear after two minutes with no worker", async () => {
    expect(await waitForTimeout()).toMatchObject({
      verdict: "unclear",
      confidence: 0,
      reasonCode: "check_unavailable",
    });
  });

  it("allows a review request", async () => {
    await waitForTimeout();

    expect((await requestReview(user, await fetchMeal(user, meal))).statusCode).toBe(200);
  });

  it("discards a later verdict of the checker", async () => {
    await waitForTimeout();

    await recordMatch();

    expect((await fetchMeal(user, meal)).status).toBe("failed");
  });

  it("does not apply a later verdict to the meal's next clip", async () => {
    await waitForTimeout();
    await uploadClip(api, user, meal.id);

    await recordMatch();

    expect((await fetchMeal(user, meal)).status).toBe("checking");
  });
});
