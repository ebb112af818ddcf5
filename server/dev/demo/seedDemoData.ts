import { z } from "zod";
import type { Context } from "../../src/context.ts";
import { selectOptionalRow } from "../../src/database/queries.ts";
import { runInTransaction } from "../../src/database/transaction.ts";
import { selectEnabledPlaces } from "../../src/features/places/repository.ts";
import { syncWorkerRating } from "../../src/features/reviews/ratingService.ts";
import { insertSavedWorker } from "../../src/features/savedWorkers/repository.ts";
import { lockAllShops, upsertShops } from "../../src/features/shops/recordRepository.ts";
import { getCyclicItem } from "../collections.ts";
import type { Illustration } from "../illustrations/loadIllustrations.ts";
import { createOrders, findNeighbour } from "./createOrders.ts";
import { createPeople, listWorkers } from "./createPeople.ts";
import { createPhotos, writePhotoFiles } from "./createPhotos.ts";
import { createShops } from "./createShops.ts";
import { insertDailyTotals } from "./insertDailyTotals.ts";
import { insertDeletedAccount } from "./insertDeletedAccount.ts";
import { insertOrders } from "./insertOrders.ts";
import { insertPeople } from "./insertPeople.ts";
import { insertReports } from "./insertReports.ts";
import { insertShopSuggestions } from "./insertShopSuggestions.ts";

const SAVED_TRADES = ["electrician", "appliance", "carpenter"] as const;

/**
 * Does nothing when the database has a user. The files precede the rows, which are one
 * transaction, so an interrupted run leaves no user and the next run starts again.
 */
export async function seedDemoData(
  { pool, clock, settings }: Context,
  illustrations: Illustration[],
  photoDirectory: string,
): Promise<void> {
  if (await selectOptionalRow(pool, z.object({}), "SELECT id FROM users LIMIT 1")) return;

  const now = clock.now();
  const places = await selectEnabledPlaces(pool);
  const people = createPeople(places);
  const workers = listWorkers(people);
  const orders = createOrders(people);
  const photos = createPhotos(illustrations, workers, orders);
  const shops = createShops(places, await lockAllShops(pool));

  await writePhotoFiles(photoDirectory, photos);
  await runInTransaction(pool, async (transaction) => {
    await insertPeople(transaction, people, photos, now);
    await insertOrders(transaction, orders, now);
    await insertDailyTotals(transaction, people.worker.id, now);
    await upsertShops(transaction, shops, now);
    await insertReports(transaction, { people, orders, shops }, now);
    const reporterId = getCyclicItem(people.otherClients, 0).id;
    await insertDeletedAccount(transaction, { reporterId, secret: settings.secret, now });
    await insertShopSuggestions(transaction, people.client.id, shops, now);
    for (const trade of SAVED_TRADES) {
      const workerId = findNeighbour(people, trade).id;
      await insertSavedWorker(transaction, { userId: people.client.id, workerId, now });
    }
    for (const worker of workers) await syncWorkerRating(transaction, worker.id);
  });
}
