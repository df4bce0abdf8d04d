import { readdir } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { describe, it } from "vitest";
import { createApiUser, expect, getVisibleText, pressButton, startE2eEnvironment } from "./support";
import { submitClip } from "./support/capturePage";
import { approveNewestReview } from "./support/consolePage";

const SAMPLE_MEDIA_DIR = process.env.SAMPLE_MEDIA_DIR;
const { backend, browser, setCameraImage, openSignedInApp } = await startE2eEnvironment();

async function openAppWithPlan(slots = ["lunch"]) {
  const user = await createApiUser(backend);
  for (const slot of slots) await user.planMeal(slot, "pizza");

  async function fetchFirstMeal() {
    return (await user.client.get("/plan", { params: { from: user.today, to: user.today } })).data[0];
  }

  return { user, fetchFirstMeal, page: await openSignedInApp(user.email) };
}

/** Without `verdict`, the classifier checks the clip. */
async function submitNextMeal(page: Page, verdict?: string) {
  if (verdict) await backend.setNextVerdict(verdict);
  await pressButton(page, /Film plate/);
  await submitClip(page);
}

async function requestReview(page: Page) {
  await pressButton(page, "Ask for another look");
  await pressButton(page, "Send for review");
  await expect(page.getByRole("heading", { name: "Under review" })).toBeVisible();
}

it("moves a meal from failed to done with a second clip", async () => {
  const { page, fetchFirstMeal } = await openAppWithPlan();
  await submitNextMeal(page, "no_match");
  await expect(page.getByRole("button", { name: "Ask for another look" })).toBeVisible();
  expect(await fetchFirstMeal()).toMatchObject({ status: "failed" });

  await backend.setNextVerdict("match");
  await pressButton(page, "Re-film");
  await submitClip(page);
  await expect(getVisibleText(page, "Lunch is done")).toBeVisible();
});

it("rejects a second review request for a meal that the app put under review", async () => {
  const { page, user, fetchFirstMeal } = await openAppWithPlan();
  await submitNextMeal(page, "no_match");
  await requestReview(page);

  await expect(page.getByRole("button", { name: "Ask for another look" })).toBeHidden();
  const meal = await fetchFirstMeal();
  const secondRequest = user.client.post("/reviews", { plannedMealId: meal.id, clipId: meal.latestClip.id });
  await expect(secondRequest).rejects.toMatchObject({ response: { data: { code: "review_already_open" } } });
});

it("shows a held day when the console approves the third meal", async () => {
  const { page } = await openAppWithPlan(["breakfast", "lunch", "dinner"]);
  for (let mealIndex = 0; mealIndex < 2; mealIndex++) {
    await submitNextMeal(page, "match");
    await pressButton(page, "Done");
  }
  await submitNextMeal(page, "no_match");
  await requestReview(page);

  await approveNewestReview(browser, backend);

  await expect(getVisibleText(page, "Day held!")).toBeVisible();
  await expect(getVisibleText(page, "1-day streak")).toBeVisible();
});

it("uploads and checks a clip submitted offline after a reconnect", async () => {
  const { page } = await openAppWithPlan();
  await expect(getVisibleText(page, "Pizza")).toBeVisible();
  await page.context().setOffline(true);
  await submitNextMeal(page, "match");
  await expect(getVisibleText(page, "Waiting to upload")).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, "Lunch is done")).toBeVisible();
});

describe.skipIf(!SAMPLE_MEDIA_DIR)("with the classifier (requires SAMPLE_MEDIA_DIR)", () => {
  it.each([
    ["dishes/pizza", "done", "This looks like the dish you planned."],
    ["negatives/rooms", "failed", "We couldn't see a meal."],
  ])("a clip of %s sets a planned pizza to %s", async (photoDirectory, expectedStatus, expectedReason) => {
    const directory = path.join(SAMPLE_MEDIA_DIR, "photos", photoDirectory);
    await setCameraImage(path.join(directory, (await readdir(directory)).sort()[0]));
    const { page, fetchFirstMeal } = await openAppWithPlan();

    await submitNextMeal(page);

    await expect(getVisibleText(page, expectedReason)).toBeVisible();
    expect(await fetchFirstMeal()).toMatchObject({ status: expectedStatus });
  });
});
