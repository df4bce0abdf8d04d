import { addDaysToDate, MEAL_SLOTS } from "@triplate/contract";
import { beforeEach, it } from "vitest";
import { createClipForm, createUniqueClip } from "../clips";
import { createApiUser, expect, pressButton, startE2eEnvironment } from "./support";

const { backend, openSignedInApp } = await startE2eEnvironment();

let user: Awaited<ReturnType<typeof createApiUser>>;

async function advanceToNextDay(time: string) {
  const { data: devState } = await backend.client.get("/dev/state");
  const serverTime = new Date(Date.now() + devState.clockOffsetMs);
  const nextDate = addDaysToDate(serverTime.toISOString().slice(0, 10), 1);
  await backend.advanceClock(Date.parse(`${nextDate}T${time}Z`) - serverTime.getTime());
}

async function logMeals(slots: readonly string[]) {
  for (const slot of slots) {
    const { data: meals } = await user.planMeal(slot, "ramen");
    const fields = { plannedMealId: meals.find(meal => meal.slot === slot).id, capturedAt: `${user.today}T12:00:00Z` };
    await backend.setNextVerdict("match");
    const { data: params } = await user.client.post("/clips", createClipForm(createUniqueClip(), fields));
    await expect.poll(async () => (await user.client.get("/checks", { params })).data?.verdict).toBe("match");
  }
}

async function openStreakTab() {
  const page = await openSignedInApp(user.email);
  await page.getByRole("tab", { name: "Streak" }).click();
  return page;
}

beforeEach(async () => {
  await advanceToNextDay("12:00:00");
  user = await createApiUser(backend);
  await logMeals(MEAL_SLOTS);
  await advanceToNextDay("12:00:00");
  // The session token of the previous day has expired.
  user = await createApiUser(backend, user.email);
});

it("renders a streak of 2 after a second held day", async () => {
  await logMeals(MEAL_SLOTS);

  const page = await openStreakTab();

  await expect(page.getByLabel("Current streak: 2 days")).toBeVisible();
  await expect(page.getByLabel("Longest streak: 2 days")).toBeVisible();
});

it("renders a missed day and a streak of 0 after an incomplete day closes", async () => {
  await logMeals(["breakfast", "lunch"]);
  await advanceToNextDay("03:00:01");

  const page = await openStreakTab();

  await expect(page.getByRole("button", { name: "Missed, 2 of 3 meals done" })).toBeVisible();
  await expect(page.getByLabel("Current streak: 0 days")).toBeVisible();
});

it("loads the three clip thumbnails of a held day", async () => {
  const page = await openStreakTab();

  await pressButton(page, /Held, 3 of 3/);

  await expect(page.getByRole("dialog").locator('img[src^="data:image/jpeg"]')).toHaveCount(3);
});
