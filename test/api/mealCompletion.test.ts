import fc from "fast-check";
import { afterAll, expect, it } from "vitest";
import {
  approveReview,
  createTestApiWithWorker,
  createUniqueClip,
  rejectReview,
  uploadClip,
  waitForVerdict,
} from "../clips";
import { createTestUser, planMeal, REVIEWER_EMAIL, TEST_DATE, TEST_TIME } from "../support";

const PLAN_URL = `/plan?from=${TEST_DATE}&to=${TEST_DATE}`;
const SLOTS = ["lunch", "dinner"];
const FILES = [createUniqueClip(), createUniqueClip(), createUniqueClip()];

const api = await createTestApiWithWorker({ environment: { CLIP_UPLOADS_PER_HOUR: "1000" } });
afterAll(api.closeApi);
const reviewer = await createTestUser(api, { email: REVIEWER_EMAIL });

// `state.clips` and `state.reviews` are newest first. They record what the API accepted, independently of its database.
const REQUEST_SENDERS = {
  async editPlan({ user, mealIds }, { slot, dishId }) {
    await user.sendRequest("PUT", PLAN_URL, [{ id: mealIds[slot], date: TEST_DATE, slot, dishId, status: "done" }]);
  },
  async uploadClip({ user, mealIds, meals, clips }, { slot, fileIndex, verdict, confidence }) {
    api.mealChecker.setVerdict(verdict, { confidence });
    const { clipId } = (await uploadClip(api, user, mealIds[slot], { file: FILES[fileIndex] })).json();
    if (!clipId) return;
    await waitForVerdict(user, clipId);
    const { dishId } = meals.find(meal => meal.slot === slot);
    const passedBy = verdict === "match" && confidence >= 0.7 ? "checker" : undefined;
    clips.unshift({ clipId, slot, dishId, passedBy });
  },
  async repeatUpload({ user, mealIds, clips }, { targetIndex }) {
    const clip = clips[targetIndex];
    if (!clip) return;
    api.mealChecker.setVerdict("match");
    await uploadClip(api, user, mealIds[clip.slot], { clipId: clip.clipId });
    await waitForVerdict(user, clip.clipId);
  },
  async requestReview({ user, mealIds, clips, reviews }, { slot, targetIndex }) {
    const clip = clips[targetIndex];
    const response = await user.sendRequest("POST", "/reviews", { plannedMealId: mealIds[slot], clipId: clip?.clipId });
    if (response.statusCode === 200) reviews.unshift({ reviewId: response.json().id, clip });
  },
  async approveAsReviewer({ reviews }, { targetIndex }) {
    const response = await approveReview(reviewer, reviews[targetIndex]?.reviewId);
    if (response.statusCode === 200) reviews[targetIndex].clip.passedBy = "reviewer";
  },
  rejectAsReviewer: ({ reviews }, { targetIndex }) => rejectReview(reviewer, reviews[targetIndex]?.reviewId),
  approveAsOwner: ({ user, reviews }, { targetIndex }) => approveReview(user, reviews[targetIndex]?.reviewId),
};

const requestArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(REQUEST_SENDERS)),
  slot: fc.constantFrom(...SLOTS),
  dishId: fc.constantFrom("udon", "idli", null),
  fileIndex: fc.nat(FILES.length - 1),
  targetIndex: fc.nat(1),
  verdict: fc.constantFrom("match", "no_match", "unclear"),
  confidence: fc.constantFrom(0.69, 0.7),
  delayMinutes: fc.nat(45),
});

async function createInitialState() {
  api.clock.setTime(TEST_TIME);
  const user = await createTestUser(api);
  const meals = await Promise.all(SLOTS.map(slot => planMeal(user, { slot, dishId: "udon" })));
  const mealIds = Object.fromEntries(meals.map(meal => [meal.slot, meal.id]));
  return { user, meals, mealIds, clips: [], reviews: [] };
}

it(
  "reaches done only through a passing verdict or an approval of that meal and dish",
  { timeout: 300_000 },
  async () => {
    const observedSources = new Set();
    const requestsArbitrary = fc.array(requestArbitrary, { minLength: 30, maxLength: 45 });

    const property = fc.asyncProperty(requestsArbitrary, async requests => {
      const state = await createInitialState();
      for (const request of requests) {
        await REQUEST_SENDERS[request.name](state, request);
        state.meals = (await state.user.sendRequest("GET", PLAN_URL)).json();
        // Clearing a slot deletes its clips.
        state.clips = state.clips.filter(clip => state.meals.some(meal => meal.slot === clip.slot));

        for (const { slot, dishId, status } of state.meals) {
          const passingClip = state.clips.find(clip => clip.slot === slot && clip.dishId === dishId && clip.passedBy);
          expect(status === "done").toBe(passingClip !== undefined);
          if (passingClip) observedSources.add(passingClip.passedBy);
        }
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });

    expect(observedSources).toEqual(new Set(["checker", "reviewer"]));
  },
);
