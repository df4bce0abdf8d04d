import { canApplyEvent, isPassingResult } from "@triplate/contract";
import { File } from "expo-file-system";
import { randomUUID } from "node:crypto";
import { createProblemResponse, fakeApi, throwNetworkError } from "./fakeApi";

export const MATCH = { verdict: "match", confidence: 0.9, reason: "That looks like oatmeal.", reasonCode: "matched" };
export const NO_MATCH = {
  verdict: "no_match",
  confidence: 0.9,
  reason: "We couldn't see a meal.",
  reasonCode: "no_food",
};

export function parseFormData(formData) {
  return Object.fromEntries(formData.getParts().map(part => [part.fieldName, part.string ?? part.uri]));
}

function findMealById(mealId) {
  return fakeApi.state.meals.find(meal => meal.id === mealId);
}

export function acceptClip({ body }) {
  const { plannedMealId, clipId, file } = parseFormData(body);
  if (!new File(file).exists) throwNetworkError();
  const meal = findMealById(plannedMealId);
  if (!meal) return createProblemResponse("not_found");
  if (meal.latestClip?.id !== clipId) {
    if (!canApplyEvent(meal.status, "clip_submitted")) return createProblemResponse("invalid_meal_status");
    Object.assign(meal, { status: "checking", latestClip: { id: clipId, check: null, review: null } });
  }
  return { status: 200, body: { clipId } };
}

function getCheck({ query }) {
  const { check } = fakeApi.state.meals.find(meal => meal.latestClip?.id === query.clipId).latestClip;
  return check ? { status: 200, body: check } : { status: 202 };
}

function createReview({ body }) {
  const meal = findMealById(body.plannedMealId);
  if (meal.status === "under_review") return createProblemResponse("review_already_open");
  if (meal.latestClip.review) return createProblemResponse("clip_already_reviewed");
  setReviewState(meal, "open");
  const createdAt = new Date().toISOString();
  return { status: 200, body: { ...body, ...meal.latestClip.review, id: randomUUID(), createdAt, resolvedAt: null } };
}

export function recordVerdict(meal, check) {
  meal.status = isPassingResult(check) ? "done" : "failed";
  meal.latestClip.check = check;
}

export function setReviewState(meal, state, reason = null) {
  meal.status = { open: "under_review", approved: "done", rejected: "failed" }[state];
  meal.latestClip.review = { state, reason };
}

/** Adds a meal whose clip was uploaded from another device and has `check` as its verdict. */
export function addCheckedMeal(fields, check) {
  const meal = fakeApi.addMeal({ ...fields, latestClip: { id: randomUUID(), check: null, review: null } });
  recordVerdict(meal, check);
  return meal;
}

export function installClipHandlers() {
  fakeApi.setHandler("POST /clips", acceptClip);
  fakeApi.setHandler("GET /checks", getCheck);
  fakeApi.setHandler("POST /reviews", createReview);
}
