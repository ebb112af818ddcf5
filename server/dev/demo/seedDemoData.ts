import { z } from "zod";
import type { Context } from "../../src/context.ts";
import { executeStatement, selectOptionalRow } from "../../src/database/queries.ts";
import { runInTransaction } from "../../src/database/transaction.ts";
import { selectEnabledPlaces } from "../../src/features/places/repository.ts";
import { syncSearchEntries } from "../../src/features/search/searchEntries.ts";
import type { Illustration } from "../illustrations/loadIllustrations.ts";
import { createOrders } from "./createOrders.ts";
import { createPeople } from "./createPeople.ts";
import { createPhotos, writePhotoFiles } from "./createPhotos.ts";
import { insertOrders } from "./insertOrders.ts";
import { insertPeople } from "./insertPeople.ts";

/**
 * Does nothing when the database has a user. The files precede the rows, which are one
 * transaction, so an interrupted run leaves no user and the next run starts again.
 */
export async function seedDemoData(
  { pool, clock }: Pick<Context, "pool" | "clock">,
  illustrations: Illustration[],
  photoDirectory: string,
): Promise<void> {
  if (await selectOptionalRow(pool, z.object({}), "SELECT id FROM users LIMIT 1")) return;

  const now = clock.now();
  const places = await selectEnabledPlaces(pool);
  const people = createPeople(places);
  const workers = [people.worker, ...people.otherWorkers];
  const orders = createOrders(people);
  const photos = createPhotos(illustrations, workers, orders);

  await writePhotoFiles(photoDirectory, photos);
  await runInTransaction(pool, async (transaction) => {
    await insertPeople(transaction, people, photos, now);
    await insertOrders(transaction, orders, now);
    await executeStatement(transaction, "SET SESSION group_concat_max_len = 65536");
    await executeStatement(
      transaction,
      `UPDATE worker_profiles JOIN (
      SELECT worker_id, ROUND(AVG(stars), 1) AS average, COUNT(*) AS total,
        CONCAT('[', SUBSTRING_INDEX(GROUP_CONCAT(CONCAT('"', photo_id, '"') ORDER BY created_at DESC), ',', 3), ']') AS photo_ids
      FROM reviews GROUP BY worker_id) AS ratings ON worker_id = user_id
      SET rating_avg = average, rating_count = total, job_photo_ids = photo_ids`,
    );
    for (const worker of workers) await syncSearchEntries(transaction, worker.id);
  });
}
