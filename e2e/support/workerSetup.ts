import type { Page } from "@playwright/test";
import { getButton } from "./app";

/** A step ignores its button for the length of a double tap after it opens. */
const STEP_LOCK_MS = 500;

export async function completeSetupStep(page: Page, buttonName: string) {
  await page.waitForTimeout(STEP_LOCK_MS);
  await getButton(page, buttonName).click();
}
