import { z } from "zod";
import { booleanColumn, selectOptionalRow, type Database } from "../../database/queries.ts";
import { languageSchema } from "../../domain/language.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import { SHARES_PRIVATE_PHONE_SQL } from "../orders/orderRow.ts";
import { locatedCardRowSchema, WORKER_CARD_COLUMNS_SQL } from "../workers/workerCard.ts";

const detailsRowSchema = locatedCardRowSchema.extend({
  description: z.string(),
  description_lang: languageSchema,
  shared_phone: z.string().nullable(),
  is_saved: booleanColumn,
  is_hidden: booleanColumn,
  created_at: z.date(),
});

/** `shared_phone` is set once the worker has accepted an order from the viewer. */
export function selectActiveWorker(
  database: Database,
  ids: { workerId: string; viewerId: string | null },
): Promise<z.infer<typeof detailsRowSchema> | null> {
  return selectOptionalRow(
    database,
    detailsRowSchema,
    `SELECT ${WORKER_CARD_COLUMNS_SQL}, description, description_lang, area_lat, area_lng,
       IF(EXISTS (
         SELECT 1 FROM orders WHERE client_id = :viewerId AND worker_id = :workerId
           AND ${SHARES_PRIVATE_PHONE_SQL}
       ), users.phone, NULL) AS shared_phone,
       EXISTS (
         SELECT 1 FROM saved_workers WHERE user_id = :viewerId AND worker_id = :workerId
       ) AS is_saved,
       ${formatIsHiddenSql("worker", ":workerId")} AS is_hidden, worker_profiles.created_at
     FROM worker_profiles JOIN users ON users.id = worker_profiles.user_id
     WHERE user_id = :workerId AND status = 'active'`,
    ids,
  );
}
