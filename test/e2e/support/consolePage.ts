import type { Browser, Page } from "@playwright/test";
import { TEST_LOGINS } from "../../../dev/api/environment";
import { expect, pressButton } from "./appPage";
import type { DevBackend } from "./devBackend";

export async function openConsole(browser: Browser, backend: DevBackend) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await page.goto(`${backend.url}/console`);
  return page;
}

export async function requestConsoleCode(page: Page, backend: DevBackend, email: string) {
  await page.getByLabel("Email").fill(email);
  const [code] = await Promise.all([backend.waitForSignInCode(email), pressButton(page, "Send code")]);
  return code;
}

export async function submitConsoleCode(page: Page, code: string) {
  await page.getByLabel("Code").fill(code);
  await pressButton(page, "Sign in");
}

export async function openSignedInConsole(browser: Browser, backend: DevBackend, email = TEST_LOGINS.reviewer) {
  const page = await openConsole(browser, backend);
  await submitConsoleCode(page, await requestConsoleCode(page, backend, email));
  await page.getByRole("button", { name: "Sign out" }).waitFor();
  return page;
}

/** Signs in as the reviewer and approves the newest open review, so reviews left by earlier tests do not matter. */
export async function approveNewestReview(browser: Browser, backend: DevBackend) {
  const page = await openSignedInConsole(browser, backend);
  await page.getByRole("navigation", { name: "Open reviews" }).getByRole("button").last().click();
  await pressButton(page, "Approve");
  await expect(page.getByRole("status")).toContainText("approved");
  await page.context().close();
}
