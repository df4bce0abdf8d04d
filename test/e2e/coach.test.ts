import { FREE_DAILY_COACH_MESSAGES } from "@triplate/contract";
import { it } from "vitest";
import { TEST_LOGINS } from "../../dev/api/environment";
import { createApiUser, expect, getVisibleText, pressButton, startE2eEnvironment } from "./support";

const { backend, openSignedInApp } = await startE2eEnvironment();

async function openCoachTab(user) {
  const page = await openSignedInApp(user.email);
  await page.getByRole("tab", { name: "Coach" }).click();
  return page;
}

async function sendMessage(page, text) {
  await page.getByLabel("Message Fen").fill(text);
  await pressButton(page, "Send");
}

it("replies with the planned dish", async () => {
  const user = await createApiUser(backend);
  for (const slot of ["breakfast", "lunch", "dinner"]) await user.planMeal(slot, "ramen");
  const page = await openCoachTab(user);

  await sendMessage(page, "what's next?");

  await expect(getVisibleText(page, /Coming up for \w+: Ramen/)).toBeInViewport();
});

it("opens Paywall for message 11 and restores the draft", async () => {
  const user = await createApiUser(backend);
  for (let index = 0; index < FREE_DAILY_COACH_MESSAGES; index++)
    await user.client.post("/coach/messages", { text: "hi" });
  const page = await openCoachTab(user);

  await sendMessage(page, "one more");

  await expect(getVisibleText(page, "Keep talking with Fen")).toBeVisible();
  await pressButton(page, "Close");
  await expect(page.getByLabel("Message Fen")).toHaveValue("one more");
});

it("creates an open report from a long press", async () => {
  const user = await createApiUser(backend);
  const reviewer = await createApiUser(backend, TEST_LOGINS.reviewer);
  const { data: reply } = await user.client.post("/coach/messages", { text: "hi" });
  const page = await openCoachTab(user);

  await getVisibleText(page, reply.text).hover();
  await page.mouse.down();
  await getVisibleText(page, "Report message").waitFor();
  await page.mouse.up();
  await page.getByRole("radio", { name: "Wrong" }).click();
  await pressButton(page, "Send report");

  await expect(getVisibleText(page, /^Reported$/)).toBeVisible();
  expect((await user.client.get("/coach/messages")).data.at(-1)).toMatchObject({ id: reply.id, reported: true });
  expect((await reviewer.client.get("/coach/reports")).data).toMatchObject([
    { messageId: reply.id, reason: "wrong", state: "open" },
  ]);
});
