import { z } from "zod";
import {
  booleanColumn,
  createJsonColumn,
  executeStatement,
  selectOptionalRow,
  selectRow,
  type Database,
} from "../../database/queries.ts";
import { ownWorkerProfileSchema, type WorkerProfileInput } from "./schemas.ts";
import {
  locatedCardRowSchema,
  WORKER_CARD_COLUMNS_SQL,
  workerCardRowSchema,
} from "./workerCard.ts";

export const workingHoursColumn = createJsonColumn(ownWorkerProfileSchema.shape.working_hours);

const profileRowSchema = ownWorkerProfileSchema.omit({ photo_url: true }).extend({
  trades: workerCardRowSchema.shape.trades,
  working_hours: workingHoursColumn,
  show_phone: booleanColumn,
  is_taking_orders: booleanColumn,
  photo_id: z.string().nullable(),
});
export type WorkerProfileRow = z.infer<typeof profileRowSchema>;

const detailsRowSchema = locatedCardRowSchema.extend({
  ...profileRowSchema.pick({ description: true, description_lang: true }).shape,
  shared_phone: z.string().nullable(),
  is_saved: booleanColumn,
});

const jobCountsSchema = z.object({ accepted_job_count: z.int(), completed_job_count: z.int() });

const SELECT_PROFILE_SQL = "SELECT * FROM worker_profiles WHERE user_id = :userId";

export function selectWorkerProfile(
  database: Database,
  userId: string,
): Promise<WorkerProfileRow | null> {
  return selectOptionalRow(database, profileRowSchema, SELECT_PROFILE_SQL, { userId });
}

/** Take this lock before changing a profile or anything derived from it. */
export function lockWorkerProfile(
  transaction: Database,
  userId: string,
): Promise<WorkerProfileRow | null> {
  return selectOptionalRow(transaction, profileRowSchema, `${SELECT_PROFILE_SQL} FOR UPDATE`, {
    userId,
  });
}

export async function upsertWorkerProfile(
  transaction: Database,
  profile: Required<Omit<WorkerProfileInput, "photo_url">> & {
    user_id: string;
    photo_id: string | null;
    now: Date;
  },
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO worker_profiles (user_id, trades, description, description_lang, photo_id,
       area_lat, area_lng, area_radius_km, show_phone, working_hours, price_from, created_at)
     VALUES (:user_id, :trades, :description, :description_lang, :photo_id,
       :area_lat, :area_lng, :area_radius_km, :show_phone, :working_hours, :price_from, :now)
     ON DUPLICATE KEY UPDATE trades = :trades, description = :description,
       description_lang = :description_lang, photo_id = :photo_id, area_lat = :area_lat,
       area_lng = :area_lng, area_radius_km = :area_radius_km, show_phone = :show_phone,
       working_hours = :working_hours, price_from = :price_from`,
    {
      ...profile,
      trades: JSON.stringify(profile.trades),
      working_hours: profile.working_hours && JSON.stringify(profile.working_hours),
    },
  );
}

export async function updateTakingOrders(
  transaction: Database,
  userId: string,
  isTakingOrders: boolean,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE worker_profiles SET is_taking_orders = :isTakingOrders WHERE user_id = :userId",
    { userId, isTakingOrders },
  );
}

/** `shared_phone` is set once the worker has accepted an order from the viewer. */
export function selectActiveWorker(
  database: Database,
  ids: { workerId: string; viewerId: string },
): Promise<z.infer<typeof detailsRowSchema> | null> {
  return selectOptionalRow(
    database,
    detailsRowSchema,
    `SELECT ${WORKER_CARD_COLUMNS_SQL}, description, description_lang, area_lat, area_lng,
       IF(EXISTS (
         SELECT 1 FROM orders WHERE client_id = :viewerId AND worker_id = :workerId
           AND state IN ('accepted', 'completed', 'reviewed')
       ), users.phone, NULL) AS shared_phone,
       EXISTS (
         SELECT 1 FROM saved_workers WHERE user_id = :viewerId AND worker_id = :workerId
       ) AS is_saved
     FROM worker_profiles JOIN users ON users.id = worker_profiles.user_id
     WHERE user_id = :workerId AND status = 'active'`,
    ids,
  );
}

/** An unfinished job counts only if it was accepted before `cutoff` and was not cancelled. */
export function selectJobCounts(
  database: Database,
  workerId: string,
  cutoff: Date,
): Promise<z.infer<typeof jobCountsSchema>> {
  return selectRow(
    database,
    jobCountsSchema,
    `SELECT COUNT(*) AS accepted_job_count, COUNT(completed_at) AS completed_job_count
     FROM orders FORCE INDEX (orders_by_acceptance)
     WHERE worker_id = :workerId
       AND (state IN ('completed', 'reviewed') OR (state = 'accepted' AND accepted_at <= :cutoff))`,
    { workerId, cutoff },
  );
}
