import type { Page } from "@playwright/test";
import type {
  ModerationQueuePage,
  ModerationAction,
  ModerationDecisionInput,
  ReportReason,
} from "@/api/generated/endpoints";
import { DEMO_LOGINS } from "../../server/dev/demo/logins";
import { signIn } from "./api";
import { expect, launchApp, openSettingsRow } from "./app";

let moderator: ReturnType<typeof signIn> | undefined;

/** One session per test process, because a phone gets only five codes an hour. */
export function getModerator() {
  moderator ??= signIn(DEMO_LOGINS.moderator.phone);
  return moderator;
}

export async function createDecision(
  action: ModerationAction,
  target_type: ModerationDecisionInput["target_type"],
  target_id: string,
  reason?: ReportReason,
) {
  const input = { action, target_type, target_id, reason };
  return (await getModerator()).callApi("POST", "/moderation/decisions", input);
}

export async function openConsole(page: Page) {
  await launchApp(page, { user: await getModerator() });
  await openSettingsRow(page, "Reports");
}

/** Scrolls down the console's list, which renders only the rows near the screen. */
export async function findCard(page: Page, text: string) {
  const card = page.getByRole("group").filter({ hasText: text }).first();
  await page.getByRole("group").first().waitFor();
  await page.mouse.move(10, 330);
  await expect(async () => {
    if ((await card.count()) === 0) await page.mouse.wheel(0, 500);
    await expect(card).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.evaluate((element) => element.scrollIntoView());
  return card;
}

/** Filters the queue, which every test shares, to a target whose card has no text of its own. */
export function isolateQueueItem(page: Page, targetId: string) {
  return page.route(/\/moderation\/reports\?/, async (route) => {
    const { callApi } = await getModerator();
    const items: ModerationQueuePage["items"] = [];
    for (let pageNumber: number | null = 1; pageNumber !== null;) {
      const queue: ModerationQueuePage = await callApi(
        "GET",
        `/moderation/reports?page=${pageNumber}`,
      );
      items.push(...queue.items.filter((item) => item.target_id === targetId));
      pageNumber = queue.next_page;
    }
    await route.fulfill({
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { items, next_page: null, open_count: items.length },
    });
  });
}
