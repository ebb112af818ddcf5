import type { Page } from "@playwright/test";
import { DEMO_LOGINS } from "../../server/dev/demo/logins";
import { signIn } from "./api";
import { getButton } from "./app";

let moderator: ReturnType<typeof signIn> | undefined;

/** One session per test process, because a phone gets only five codes an hour. */
export function getModerator() {
  moderator ??= signIn(DEMO_LOGINS.moderator.phone);
  return moderator;
}

export async function openSettingsRow(page: Page, name: string) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, name).click();
}
