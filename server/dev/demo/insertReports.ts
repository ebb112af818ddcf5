import type { Database } from "../../src/database/queries.ts";
import { addMilliseconds, HOUR_MS } from "../../src/domain/time.ts";
import { upsertBlock } from "../../src/features/blocks/repository.ts";
import { selectPreview } from "../../src/features/moderation/previewRepository.ts";
import { takeSnapshot } from "../../src/features/moderation/snapshots.ts";
import { upsertAutomaticReport, type NewEntry } from "../../src/features/reports/repository.ts";
import type { Target } from "../../src/features/reports/schemas.ts";
import { fileReport } from "../../src/features/reports/service.ts";
import { getCyclicItem, getLastItem } from "../collections.ts";
import { PADDED_REVIEW_COUNT, type DemoOrder } from "./createOrders.ts";
import type { DemoPeople } from "./createPeople.ts";
import type { DemoShop } from "./createShops.ts";

const REPORT_INTERVAL_MS = 3 * HOUR_MS;

type DemoReport = Pick<NewEntry, "reason"> &
  Partial<NewEntry> & { target: Target; reporterId?: string };

/**
 * Open reports on a shop, a worker, a review and an order. The review has three, which makes it a
 * priority, and the worker has changed the description since. The demo worker has blocked the
 * client of the order. The server has reported another worker for a padded rating.
 */
export async function insertReports(
  transaction: Database,
  { people, orders, shops }: { people: DemoPeople; orders: DemoOrder[]; shops: DemoShop[] },
  now: Date,
): Promise<void> {
  // The last items are in outlying towns, so a decision changes none of the acceptance checks.
  const oneStarReviews = orders.flatMap(({ review }) => (review?.stars === 1 ? [review] : []));
  const order = getLastItem(
    orders.filter(({ worker, state }) => worker === people.worker && state !== "reviewed"),
  );
  const review = { target_type: "review", target_id: getLastItem(oneStarReviews).id } as const;
  const worker = { target_type: "worker", target_id: getLastItem(people.otherWorkers).id } as const;
  const shop = { target_type: "shop", target_id: getLastItem(shops).id } as const;
  const reports: DemoReport[] = [
    { target: review, reason: "fake", text: "Rasmda ish yaxshi bajarilgan, baho esa bir yulduz." },
    { target: worker, reason: "wrong_info", text: "По этому номеру отвечает другой человек." },
    { target: review, reason: "fake", text: "Похоже, отзыв написал конкурент." },
    { target: shop, reason: "wrong_info", text: "Doʻkon boshqa manzilga koʻchib ketgan." },
    { target: review, reason: "other" },
    {
      target: worker,
      reason: "spam",
      text: "He keeps calling to offer other services.",
      snapshot_text: "Кредиты без залога и быстрый заработок. Пишите в личные сообщения.",
    },
    {
      target: { target_type: "order", target_id: order.id },
      reporterId: order.worker.id,
      subject: "client",
      reason: "abusive",
      text: "Mijoz kechasi qoʻngʻiroq qilib, haqorat qildi.",
    },
  ];
  for (const [index, { target, reporterId, ...fields }] of reports.entries()) {
    const snapshot = takeSnapshot(await selectPreview(transaction, target));
    await fileReport(transaction, {
      target,
      reporterId: reporterId ?? getCyclicItem(people.otherClients, index).id,
      entry: { text: null, subject: null, review_count: null, ...snapshot, ...fields },
      now: addMilliseconds(now, -(index + 1) * REPORT_INTERVAL_MS),
    });
  }
  await upsertBlock(transaction, { userId: order.worker.id, otherUserId: order.client.id }, now);
  await upsertAutomaticReport(transaction, {
    workerId: getLastItem(orders).worker.id,
    rule: "repeat_client",
    reviewCount: PADDED_REVIEW_COUNT,
    now: addMilliseconds(now, -20 * HOUR_MS),
  });
}
