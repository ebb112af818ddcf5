import type { Page } from "@playwright/test";
import { signIn } from "./api";
import { getButton } from "./app";

const DEMO_MODERATOR_PHONE = "+998900000003";

let moderator: ReturnType<typeof signIn> | undefined;

/** One session per test process, because a phone gets only five codes an hour. */
export function getModerator() {
  moderator ??= signIn(DEMO_MODERATOR_PHONE);
  return moderator;
}

export async function openSettingsRow(page: Page, name: string) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, name).click();
}
