import { expect as playwrightExpect, type Browser, type BrowserContextOptions, type Page } from "@playwright/test";
import type { DevBackend } from "./devBackend";

const TIMEOUT_MS = 45_000;

/** Playwright's assertions, which retry until the page reaches the expected state. */
export const expect = playwrightExpect.configure({ timeout: TIMEOUT_MS });

export async function createAppPage(browser: Browser, backend: DevBackend, options: BrowserContextOptions) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: "UTC",
    locale: "en-US",
    permissions: ["camera"],
    ...options,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  await context.addInitScript(apiBaseUrl => localStorage.setItem("apiBaseUrl", apiBaseUrl), backend.url);
  const page = await context.newPage();
  await page.goto("/");
  return page;
}

/** Screens lower in the navigation stack stay mounted, so a text can also match a hidden element. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export async function submitSignInForm(page: Page, backend: DevBackend, email: string) {
  await page.getByLabel("Email").fill(email);
  const [code] = await Promise.all([backend.waitForSignInCode(email), pressButton(page, "Send code")]);
  await page.getByRole("textbox", { name: "Code" }).fill(code);
}

/** Signs in to an onboarded account, grants the notification permission and waits for Today. */
export async function signInOnPage(page: Page, backend: DevBackend, email: string) {
  await submitSignInForm(page, backend, email);
  await pressButton(page, "Turn on reminders");
  await page.getByRole("tab", { name: "Today" }).waitFor();
}

/** Waits for the closing animation, during which the panel still traps focus and so cancels a long press. */
export async function closeDevPanel(page: Page) {
  await pressButton(page, "Close");
  await page.getByRole("heading", { name: "Dev panel" }).waitFor({ state: "detached" });
}

export async function pressDevPanelButton(page: Page, name: string) {
  await pressButton(page, "Dev panel");
  await pressButton(page, name);
  await closeDevPanel(page);
}
