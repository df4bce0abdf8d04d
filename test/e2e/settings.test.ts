import { readFile } from "node:fs/promises";
import { it } from "vitest";
import { createApiUser, expect, getVisibleText, pressButton, startE2eEnvironment, submitSignInForm } from "./support";

const { backend, openSignedInApp } = await startE2eEnvironment();

it("exports the user's records as a JSON file", async () => {
  const user = await createApiUser(backend);
  await user.planMeal("dinner", "ramen");
  await user.client.post("/coach/messages", { text: "Ramen 🍜\ntonight" });
  const page = await openSignedInApp(user.email);
  await pressButton(page, "Settings");

  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Export data")]);

  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
    user: { email: user.email },
    plannedMeals: [{ date: user.today, slot: "dinner", dishName: "Ramen" }],
    coachMessages: [{ role: "user", text: "Ramen 🍜\ntonight" }, { role: "coach" }],
  });
});

it("starts onboarding for the address of a deleted account", async () => {
  const user = await createApiUser(backend);
  const page = await openSignedInApp(user.email);
  await pressButton(page, "Settings");

  await pressButton(page, "Delete account");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await pressButton(page, "Delete for good");
  await submitSignInForm(page, backend, user.email);

  await expect(page).toHaveURL("/onboarding");
  await expect(getVisibleText(page, "Not medical advice")).toBeVisible();
});
