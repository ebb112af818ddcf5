import type { Database } from "../../src/database/queries.ts";
import { addMilliseconds, HOUR_MS } from "../../src/domain/time.ts";
import { upsertOpenReport } from "../../src/features/reports/repository.ts";
import type { ReportInput } from "../../src/features/reports/schemas.ts";
import type { DemoOrder } from "./createOrders.ts";
import type { DemoPeople } from "./createPeople.ts";
import type { DemoShop } from "./createShops.ts";
import { getCyclicItem } from "./random.ts";

const REPORT_INTERVAL_MS = 3 * HOUR_MS;

/** Open reports on a shop, a worker and a review. The review has three, which makes it a priority. */
export async function insertReports(
  transaction: Database,
  { people, orders, shops }: { people: DemoPeople; orders: DemoOrder[]; shops: DemoShop[] },
  now: Date,
): Promise<void> {
  // The last items are in outlying towns, so a decision changes none of the acceptance checks.
  const oneStarReviews = orders.flatMap(({ review }) => (review?.stars === 1 ? [review] : []));
  const review = { target_type: "review", target_id: getLastId(oneStarReviews) } as const;
  const worker = { target_type: "worker", target_id: getLastId(people.otherWorkers) } as const;
  const shop = { target_type: "shop", target_id: getLastId(shops) } as const;
  const reports: ReportInput[] = [
    { ...review, reason: "fake", text: "Rasmda ish yaxshi bajarilgan, baho esa bir yulduz." },
    { ...worker, reason: "wrong_info", text: "По этому номеру отвечает другой человек." },
    { ...review, reason: "fake", text: "Похоже, отзыв написал конкурент." },
    { ...shop, reason: "wrong_info", text: "Doʻkon boshqa manzilga koʻchib ketgan." },
    { ...review, reason: "other" },
    { ...worker, reason: "spam", text: "He keeps calling to offer other services." },
  ];
  for (const [index, report] of reports.entries()) {
    const reporter = getCyclicItem(people.otherClients, index);
    const createdAt = addMilliseconds(now, -(index + 1) * REPORT_INTERVAL_MS);
    await upsertOpenReport(transaction, reporter.id, report, createdAt);
  }
}

function getLastId(items: { id: string }[]): string {
  return getCyclicItem(items, items.length - 1).id;
}
