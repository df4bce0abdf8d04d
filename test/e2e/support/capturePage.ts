import type { Page } from "@playwright/test";
import { expect, pressButton } from "./appPage";

/** On Capture, holds the record button until the recording stops, then submits the clip. */
export async function submitClip(page: Page) {
  const recordButton = page.getByRole("button", { name: "Hold to record" });
  await expect(recordButton).toBeEnabled();
  await recordButton.hover();
  await page.mouse.down();
  await page.getByRole("button", { name: "Submit" }).waitFor();
  await page.mouse.up();
  await pressButton(page, "Submit");
}
