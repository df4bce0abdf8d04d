import type { Page } from "@playwright/test";
import { it } from "vitest";
import {
  closeDevPanel,
  createApiUser,
  expect,
  getVisibleText,
  pressButton,
  startE2eEnvironment,
  submitSignInForm,
} from "./support";
import { submitClip } from "./support/capturePage";

const DISH_NAMES = { Breakfast: "Pancakes", Lunch: "Ramen", Dinner: "Paella" };

const { backend, openApp, openSignedInApp } = await startE2eEnvironment();

async function completeOnboarding(page: Page) {
  for (const title of ["Before you start", "When do you eat?", "Meals are logged on camera"]) {
    await getVisibleText(page, title).waitFor();
    await pressButton(page, "Continue");
  }
  await pressButton(page, "Turn on reminders");
}

async function planDish(page: Page, slotName: string, dishName: string) {
  await pressButton(page, `Today, ${slotName}: choose dish`);
  await page.getByLabel("Search dishes").fill(dishName);
  await pressButton(page, new RegExp(`^${dishName},`));
}

async function logMeal(page: Page, slotName: string) {
  await backend.setNextVerdict("match");
  await pressButton(page, `Film plate: ${slotName}`);
  await submitClip(page);
  await pressButton(page, "Done");
}

it("takes a new account from sign-up to a streak of 1", async () => {
  const page = await openApp();

  await submitSignInForm(page, backend, "new-user@example.com");
  await completeOnboarding(page);
  for (const [slotName, dishName] of Object.entries(DISH_NAMES)) await planDish(page, slotName, dishName);
  await page.getByRole("tab", { name: "Today" }).click();
  for (const slotName of Object.keys(DISH_NAMES)) await logMeal(page, slotName);

  await expect(getVisibleText(page, "Day held")).toBeVisible();
  await expect(getVisibleText(page, "1-day streak")).toBeVisible();
});

it("records a valid clip from the dev panel's image when the webcam is denied", async () => {
  const user = await createApiUser(backend);
  await user.planMeal("lunch", "ramen");
  const page = await openSignedInApp(user.email, { permissions: [] });

  await pressButton(page, "Dev panel");
  await page.getByLabel("Camera image").setInputFiles("api/catalog/pictures/ramen.webp");
  await closeDevPanel(page);
  await logMeal(page, "Lunch");

  await expect(getVisibleText(page, "1/3")).toBeVisible();
});
