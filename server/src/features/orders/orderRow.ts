import { z } from "zod";
import { booleanColumn, createJsonColumn } from "../../database/queries.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { formatHasBlockedSql } from "../blocks/blockFilter.ts";
import { getThumbnailUrl } from "../photos/photoFiles.ts";
import {
  districtSchema,
  orderSchema,
  type Order,
  type OrderParticipant,
  type ParticipantRole,
} from "./schemas.ts";

const REVIEW_WINDOW_MS = 30 * DAY_MS;
const OVERDUE_AFTER_MS = 7 * DAY_MS;
const CLIENT_PHONE_SHARING_MS = 30 * DAY_MS;

/** The parameters of the SQL fragments in this file. */
export function getOrderCutoffs(now: Date): Record<`${string}Cutoff`, Date> {
  return {
    reviewCutoff: addMilliseconds(now, -REVIEW_WINDOW_MS),
    overdueCutoff: addMilliseconds(now, -OVERDUE_AFTER_MS),
    phoneCutoff: addMilliseconds(now, -CLIENT_PHONE_SHARING_MS),
  };
}

export const IS_OPEN_SQL = "orders.state IN ('requested', 'accepted')";

export const IS_OVERDUE_SQL = "(orders.state = 'accepted' AND orders.accepted_at < :overdueCutoff)";

export const IS_REVIEWABLE_SQL = `(
  orders.state = 'completed' AND orders.completed_at >= :reviewCutoff
  AND EXISTS (SELECT 1 FROM worker_profiles WHERE user_id = orders.worker_id))`;

export const IS_ACTIVE_SQL: Record<ParticipantRole, string> = {
  client: `(${IS_OPEN_SQL} OR ${IS_REVIEWABLE_SQL})`,
  worker: `(${IS_OPEN_SQL})`,
};

const IS_CLIENT_PHONE_SHARED_SQL = `
  ${IS_OPEN_SQL} AND COALESCE(orders.repeated_at, orders.created_at) > :phoneCutoff`;

/** Whether the order lets its client see the number of a worker who keeps it private. */
export const SHARES_PRIVATE_PHONE_SQL = `(
  orders.state IN ('accepted', 'completed', 'reviewed')
  AND NOT ${formatHasBlockedSql("orders.worker_id", "orders.client_id")})`;

const IS_WORKER_PHONE_SHARED_SQL = `
  profile.status <> 'suspended' AND (profile.show_phone OR ${SHARES_PRIVATE_PHONE_SQL})`;

const OTHER_PARTY_SQL = "IF(orders.client_id = :userId, orders.worker_id, orders.client_id)";

const IS_ADDRESS_SHARED_SQL = "(orders.client_id = :userId OR orders.state = 'accepted')";

const IS_BLOCKED_VIEWER_SQL = `
  orders.cancellation_reason = 'block'
  AND :userId <> IF(orders.cancelled_by = 'client', orders.client_id, orders.worker_id)`;

/** Selects `orderRowSchema` for `:userId`. What the order does not share never leaves MySQL. */
export const SELECT_ORDER_SQL = `
  SELECT orders.id, orders.state, orders.trade, orders.note, orders.client_id, orders.worker_id,
    orders.created_at, orders.updated_at, orders.accepted_at, orders.completed_at,
    orders.completion_requested_at, orders.cancelled_by,
    ${formatHasBlockedSql(":userId", OTHER_PARTY_SQL)} AS has_blocked,
    IF(${IS_BLOCKED_VIEWER_SQL}, NULL, orders.cancellation_reason) AS cancellation_reason,
    IF(${IS_ADDRESS_SHARED_SQL}, orders.address, NULL) AS address,
    IF(${IS_ADDRESS_SHARED_SQL}, orders.address_lat, NULL) AS address_lat,
    IF(${IS_ADDRESS_SHARED_SQL}, orders.address_lng, NULL) AS address_lng,
    (SELECT JSON_OBJECT('name_uz', name_uz, 'name_ru', name_ru, 'name_en', name_en)
     FROM places WHERE places.id = orders.district_id) AS district,
    ${IS_OVERDUE_SQL} AS is_overdue, ${IS_REVIEWABLE_SQL} AS is_reviewable,
    client.display_name AS client_name, worker.display_name AS worker_name,
    IF(${IS_CLIENT_PHONE_SHARED_SQL}, client.phone, NULL) AS client_phone,
    IF(${IS_WORKER_PHONE_SHARED_SQL}, worker.phone, NULL) AS worker_phone,
    IF(profile.status <> 'suspended', profile.photo_id, NULL) AS worker_photo_id
  FROM orders
  JOIN users AS client ON client.id = orders.client_id
  JOIN users AS worker ON worker.id = orders.worker_id
  LEFT JOIN worker_profiles AS profile ON profile.user_id = orders.worker_id`;

/** Both parties need a name to enter an order, so a null name means a deleted account. */
function toParticipant(
  id: string,
  name: string | null,
  phone: string | null,
  photoId: string | null,
): OrderParticipant | null {
  if (name === null) return null;
  return { id, display_name: name, phone, photo_url: photoId && getThumbnailUrl(photoId) };
}

export const orderRowSchema = orderSchema
  .omit({ review_deadline: true, client: true, worker: true })
  .extend({
    district: createJsonColumn(districtSchema.nullable()),
    has_blocked: booleanColumn,
    is_overdue: booleanColumn,
    is_reviewable: booleanColumn,
    client_name: z.string().nullable(),
    client_phone: z.string().nullable(),
    worker_name: z.string().nullable(),
    worker_phone: z.string().nullable(),
    worker_photo_id: z.string().nullable(),
  })
  .transform((row): Order => ({
    ...row,
    review_deadline:
      row.is_reviewable && row.completed_at
        ? addMilliseconds(row.completed_at, REVIEW_WINDOW_MS)
        : null,
    client: toParticipant(row.client_id, row.client_name, row.client_phone, null),
    worker: toParticipant(row.worker_id, row.worker_name, row.worker_phone, row.worker_photo_id),
  }));
