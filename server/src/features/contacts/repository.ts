import { z } from "zod";
import {
  booleanColumn,
  createJsonColumn,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { formatHasBlockedSql } from "../blocks/blockFilter.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import { IS_OPEN_SQL, SHARES_PRIVATE_PHONE_SQL } from "../orders/orderRow.ts";
import { getThumbnailUrl } from "../photos/photoFiles.ts";
import { contactOrderSchema, contactSchema, MAX_CONTACTS, type Contact } from "./schemas.ts";

const IS_HIRED_SQL = "orders.state IN ('accepted', 'completed', 'reviewed')";

const IS_VISIBLE_SQL = `
  profile.status = 'active' AND NOT ${formatIsHiddenSql("worker", "profile.user_id")}
  AND NOT ${formatHasBlockedSql(":viewerId", "profile.user_id")}`;

const VIEWER_ORDERS_SQL = `
  orders FORCE INDEX (orders_by_parties)
  WHERE orders.client_id = :viewerId AND orders.worker_id = profile.user_id`;

const SELECT_CONTACT_SQL = `
  SELECT users.id, users.display_name, profile.photo_id, profile.trades, profile.rating_avg,
    profile.rating_count, profile.is_taking_orders,
    IF(profile.show_phone
      OR EXISTS (SELECT 1 FROM ${VIEWER_ORDERS_SQL} AND ${SHARES_PRIVATE_PHONE_SQL}),
      users.phone, NULL) AS phone,
    latest.id AS order_id, latest.state, latest.trade, latest.note, latest.created_at,
    latest.updated_at
  FROM worker_profiles AS profile
  JOIN users ON users.id = profile.user_id
  LEFT JOIN orders AS latest ON latest.id = (
    SELECT orders.id FROM ${VIEWER_ORDERS_SQL}
    ORDER BY ${IS_OPEN_SQL} DESC, orders.created_at DESC LIMIT 1)`;

const contactRowSchema = contactSchema
  .omit({ photo_url: true, latest_order: true })
  .extend({
    photo_id: z.string().nullable(),
    trades: createJsonColumn(contactSchema.shape.trades),
    is_taking_orders: booleanColumn,
    order_id: z.string().nullable(),
  })
  .loose()
  .transform((row): Contact => ({
    ...row,
    photo_url: row.photo_id && getThumbnailUrl(row.photo_id),
    latest_order: row.order_id ? contactOrderSchema.parse({ ...row, id: row.order_id }) : null,
  }));

/** Omits a worker who is deleted, suspended, hidden or blocked. */
export function selectContacts(
  database: Database,
  viewerId: string,
  workerIds: string[],
): Promise<Contact[]> {
  return selectRows(
    database,
    contactRowSchema,
    `${SELECT_CONTACT_SQL} WHERE profile.user_id IN (:workerIds) AND ${IS_VISIBLE_SQL}`,
    { viewerId, workerIds },
  );
}

/** The latest workers whom the viewer has hired or saved. The limit applies before the joins. */
export function selectKnownWorkers(database: Database, viewerId: string): Promise<Contact[]> {
  return selectRows(
    database,
    contactRowSchema,
    `${SELECT_CONTACT_SQL}
     JOIN (
       SELECT worker_id, MAX(known_at) AS known_at FROM (
         SELECT worker_id, accepted_at AS known_at FROM orders
         WHERE client_id = :viewerId AND ${IS_HIRED_SQL}
         UNION ALL SELECT worker_id, created_at FROM saved_workers WHERE user_id = :viewerId
       ) AS events
       JOIN worker_profiles AS profile ON profile.user_id = events.worker_id
       WHERE ${IS_VISIBLE_SQL}
       GROUP BY worker_id ORDER BY MAX(known_at) DESC, worker_id LIMIT :limit
     ) AS known ON known.worker_id = profile.user_id
     ORDER BY known.known_at DESC, users.id`,
    { viewerId, limit: MAX_CONTACTS },
  );
}
