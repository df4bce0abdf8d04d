import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
  approveReview,
  checkMeal,
  createFailedMeal,
  createTestApiWithWorker,
  openReview,
  rejectReview,
} from "../../../../test/clips";
import { encodeClip } from "../../../../test/fakes/clipEncoder";
import { createTestUser, planMeal, REVIEWER_EMAIL } from "../../../../test/support";

const api = await createTestApiWithWorker({ environment: { LOG_LEVEL: "silent" } });
afterAll(api.closeApi);
const { mealChecker } = api;
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });

let user;
beforeEach(async () => {
  mealChecker.setVerdict("match");
  user = await createTestUser(api);
});
afterEach(() => vi.restoreAllMocks());

describe("check job", () => {
  it.each([
    ["match", 0.7, "done"],
    ["match", 0.69, "failed"],
    ["no_match", 0.99, "failed"],
    ["unclear", 0.99, "failed"],
  ])("maps verdict %s with confidence %d to status %s", async (verdict, confidence, status) => {
    mealChecker.setVerdict(verdict, { confidence });

    const meal = await checkMeal(api, user, await planMeal(user));

    expect(meal).toMatchObject({ status, latestClip: { check: { verdict, confidence }, review: null } });
  });

  it("passes three frames and the planned dish to the checker", async () => {
    await checkMeal(api, user, await planMeal(user, { dishId: "miso-soup" }));

    const { frames, dish } = mealChecker.inputs.at(-1);
    expect([frames.length, dish]).toEqual([3, { id: "miso-soup", name: "Miso soup" }]);
  });

  it("completes a failed meal with a second clip", async () => {
    const failedMeal = await createFailedMeal(api, user);

    expect((await checkMeal(api, user, failedMeal)).status).toBe("done");
  });

  it("retries after a checker error", async () => {
    vi.spyOn(mealChecker, "checkMeal").mockRejectedValueOnce(new Error("model is unavailable"));

    expect((await checkMeal(api, user, await planMeal(user))).status).toBe("done");
  });

  it("records unclear after three checker errors", async () => {
    const checkMealSpy = vi.spyOn(mealChecker, "checkMeal");
    mealChecker.setError(new Error("model is unavailable"));

    const meal = await checkMeal(api, user, await planMeal(user));

    expect(meal.latestClip.check).toMatchObject({ verdict: "unclear", reasonCode: "check_unavailable" });
    expect(checkMealSpy).toHaveBeenCalledTimes(3);
  });

  it("records unclear for a valid container with a corrupt keyframe", async () => {
    const file = await encodeClip({ codec: "vp9" });
    const firstPacketOffset = file.indexOf("mdat") + "mdat".length;
    file.fill(0xff, firstPacketOffset + 4);

    const meal = await checkMeal(api, user, await planMeal(user), { file });

    expect(meal).toMatchObject({ status: "failed", latestClip: { check: { verdict: "unclear" } } });
  });
});

describe("reference embeddings", () => {
  const embedding = { modelId: "test-model", vector: [0.5, -0.25] };

  async function openReviewWithEmbedding() {
    mealChecker.setVerdict("no_match", { embedding });
    return openReview(user, await checkMeal(api, user, await planMeal(user, { dishId: "udon" })));
  }

  async function getReferencesOfNextCheck(mealOwner, dishId) {
    await checkMeal(api, mealOwner, await planMeal(mealOwner, { slot: "dinner", dishId }));
    return mealChecker.inputs.at(-1).referenceEmbeddings;
  }

  it("includes an approved clip of the same user and dish", async () => {
    await approveReview(reviewer, (await openReviewWithEmbedding()).id);

    expect(await getReferencesOfNextCheck(user, "udon")).toEqual([embedding]);
  });

  it("excludes an approved clip of another dish", async () => {
    await approveReview(reviewer, (await openReviewWithEmbedding()).id);

    expect(await getReferencesOfNextCheck(user, "idli")).toEqual([]);
  });

  it("excludes an approved clip of another user", async () => {
    await approveReview(reviewer, (await openReviewWithEmbedding()).id);

    expect(await getReferencesOfNextCheck(await createTestUser(api), "udon")).toEqual([]);
  });

  it("excludes a rejected clip", async () => {
    await rejectReview(reviewer, (await openReviewWithEmbedding()).id);

    expect(await getReferencesOfNextCheck(user, "udon")).toEqual([]);
  });

  it("excludes a clip that passed the automated check", async () => {
    mealChecker.setVerdict("match", { embedding });
    await checkMeal(api, user, await planMeal(user, { dishId: "udon" }));

    expect(await getReferencesOfNextCheck(user, "udon")).toEqual([]);
  });
});
