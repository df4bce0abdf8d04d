import assert from "node:assert/strict";
import type { CheckResult, PlannedMeal, ReviewRequest } from "@triplate/contract";
import { encodeClip, padClip } from "../fakes/clipEncoder";
import type { FakeMealChecker } from "../fakes/fakeMealChecker";
import { planMeal, type TestApi, type TestUser } from "../support";
import { createClipForm } from "./clipForm";

const defaultClip = await encodeClip({ width: 64, height: 64 });

type MealOptions = Parameters<typeof planMeal>[1];

interface UploadOptions {
  file?: Buffer;
  clipId?: string;
  capturedAt?: string;
  durationMs?: string;
}

export function createUniqueClip(): Buffer {
  return padClip(defaultClip);
}

/** By default the clip has a new id and a new content hash, and was captured at the API's current time. */
export function uploadClip(api: TestApi, user: TestUser, plannedMealId: string, options: UploadOptions = {}) {
  const { file = createUniqueClip(), ...fields } = options;
  const capturedAt = api.clock.getCurrentTime().toISOString();
  return user.sendRequest("POST", "/clips", createClipForm(file, { plannedMealId, capturedAt, ...fields }));
}

export async function waitForVerdict(user: TestUser, clipId: string): Promise<CheckResult> {
  const response = await user.sendRequest("GET", `/checks?clipId=${clipId}`);
  if (response.statusCode === 202) return waitForVerdict(user, clipId);
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

export async function fetchMeal(user: TestUser, { id, date }: PlannedMeal): Promise<PlannedMeal> {
  const response = await user.sendRequest("GET", `/plan?from=${date}&to=${date}`);
  return response.json<PlannedMeal[]>().find(meal => meal.id === id)!;
}

/** Uploads a clip and returns the meal after its verdict. A worker must be running. */
export async function checkMeal(api: TestApi, user: TestUser, meal: PlannedMeal, options?: UploadOptions) {
  const response = await uploadClip(api, user, meal.id, options);
  assert.equal(response.statusCode, 200, response.body);
  await waitForVerdict(user, response.json().clipId);
  return fetchMeal(user, meal);
}

/** Plans a meal whose clip gets no_match. Later checks get a match. */
export async function createFailedMeal(
  api: TestApi & { mealChecker: FakeMealChecker },
  user: TestUser,
  { file, ...mealOptions }: MealOptions & { file?: Buffer } = {},
): Promise<PlannedMeal> {
  api.mealChecker.setVerdict("no_match");
  const meal = await checkMeal(api, user, await planMeal(user, mealOptions), { file });
  api.mealChecker.setVerdict("match");
  return meal;
}

export function requestReview(user: TestUser, meal: PlannedMeal) {
  return user.sendRequest("POST", "/reviews", { plannedMealId: meal.id, clipId: meal.latestClip?.id });
}

export async function openReview(user: TestUser, meal: PlannedMeal): Promise<ReviewRequest> {
  const response = await requestReview(user, meal);
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

export function approveReview(reviewer: TestUser, reviewId: string) {
  return reviewer.sendRequest("POST", `/reviews/${reviewId}/decision`, { state: "approved" });
}

export function rejectReview(reviewer: TestUser, reviewId: string, reason = "This shows a different dish.") {
  return reviewer.sendRequest("POST", `/reviews/${reviewId}/decision`, { state: "rejected", reason });
}
