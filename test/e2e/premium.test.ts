import type { Page } from "@playwright/test";
import { addDaysToDate, FREE_DAILY_COACH_MESSAGES, PREMIUM_NUTRITION_HISTORY_DAYS } from "@triplate/contract";
import { beforeEach, it } from "vitest";
import {
  createApiUser,
  expect,
  getVisibleText,
  pressButton,
  pressDevPanelButton,
  submitSignInForm,
  startE2eEnvironment,
} from "./support";

const { backend, openSignedInApp } = await startE2eEnvironment();

let user: Awaited<ReturnType<typeof createApiUser>>;
let page: Page;

beforeEach(async () => {
  user = await createApiUser(backend);
  page = await openSignedInApp(user.email);
  await openPaywall();
});

async function openPaywall() {
  await pressButton(page, "Settings");
  await pressButton(page, /^Subscription/);
}

async function completeCheckout() {
  await pressButton(page, "Buy Premium");
  await pressButton(page, "Pay");
}

async function purchasePremium() {
  await completeCheckout();
  await getVisibleText(page, "Welcome to Premium").waitFor();
}

async function getPremiumHistoryStatusCode() {
  const params = { from: addDaysToDate(user.today, 1 - PREMIUM_NUTRITION_HISTORY_DAYS), to: user.today };
  return (await user.client.get("/nutrition", { params, validateStatus: null })).status;
}

it("authorizes the 90-day history after a purchase", async () => {
  await purchasePremium();

  expect(await getPremiumHistoryStatusCode()).toBe(200);
});

it("revokes the 90-day history after a refund", async () => {
  await purchasePremium();

  await pressDevPanelButton(page, "Refund");

  await expect(getVisibleText(page, "Your subscription was refunded")).toBeVisible();
  expect(await getPremiumHistoryStatusCode()).toBe(403);
});

it("sends the coach draft that exceeded the free limit after a purchase", async () => {
  for (let index = 0; index < FREE_DAILY_COACH_MESSAGES; index++) {
    await user.client.post("/coach/messages", { text: "hi" });
  }
  await page.goto("/coach");
  await page.getByLabel("Message Fen").fill("one more");
  await pressButton(page, "Send");
  await purchasePremium();
  await pressButton(page, "Back to Fen");

  await pressButton(page, "Send");

  await expect
    .poll(async () => (await user.client.get("/coach/messages")).data)
    .toContainEqual(expect.objectContaining({ text: "one more" }));
});

it("submits the persisted receipt at launch after POST /purchases failed", async () => {
  await page.route("**/purchases", route => route.abort());
  await completeCheckout();
  await getVisibleText(page, "Your purchase is safe").waitFor();
  await page.unroute("**/purchases");

  await page.goto("/");

  await expect.poll(getPremiumHistoryStatusCode).toBe(200);
});

it("rejects a restore by a second account on the same device", async () => {
  await purchasePremium();
  await pressButton(page, "Done");
  await pressButton(page, /^Sign out/);
  await pressButton(page, "Sign out");
  await submitSignInForm(page, backend, (await createApiUser(backend)).email);
  await openPaywall();

  await pressButton(page, "Restore purchase");

  await expect(getVisibleText(page, "belongs to another Triplate account")).toBeVisible();
});
