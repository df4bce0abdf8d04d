import type { BrowserContextOptions } from "@playwright/test";
import { afterAll, afterEach, inject } from "vitest";
import { createAppPage, signInOnPage } from "./appPage";
import { launchBrowser } from "./browser";
import { startDevBackend } from "./devBackend";

/** Starts a backend and a browser for one test file, and registers their teardown. */
export async function startE2eEnvironment(environment?: Record<string, string>) {
  const backend = await startDevBackend(environment);
  const { browser, setCameraImage, closeBrowser } = await launchBrowser();
  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
  afterAll(() => Promise.all([closeBrowser(), backend.stopBackend()]));

  function openApp(options?: BrowserContextOptions) {
    return createAppPage(browser, backend, { baseURL: inject("previewUrl"), ...options });
  }

  async function openSignedInApp(email: string, options?: BrowserContextOptions) {
    const page = await openApp(options);
    await signInOnPage(page, backend, email);
    return page;
  }

  return { backend, browser, setCameraImage, openApp, openSignedInApp };
}
