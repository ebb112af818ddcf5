import { z } from "zod";
import {
  booleanColumn,
  createJsonColumn,
  executeStatement,
  selectOptionalRow,
  selectRows,
  type Database,
  type SqlParameters,
} from "../../database/queries.ts";
import { ownWorkerProfileSchema, type WorkerProfileInput } from "./schemas.ts";
import { replaceSearchEntries } from "./searchEntryRepository.ts";
import { workerCardRowSchema } from "./workerCard.ts";

export const workingHoursColumn = createJsonColumn(ownWorkerProfileSchema.shape.working_hours);

const profileRowSchema = ownWorkerProfileSchema
  .omit({ photo_url: true, is_in_service_area: true })
  .extend({
    trades: workerCardRowSchema.shape.trades,
    working_hours: workingHoursColumn,
    show_phone: booleanColumn,
    is_taking_orders: booleanColumn,
    photo_id: z.string().nullable(),
  });
export type WorkerProfileRow = z.infer<typeof profileRowSchema>;

type ProfileChanges = Partial<
  Pick<WorkerProfileRow, "is_taking_orders" | "status" | "rating_avg" | "rating_count"> & {
    job_photo_ids: string[];
  }
>;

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

/** Search rows copy the profile and the account's name, so a new name needs this call. */
export async function refreshSearchEntries(transaction: Database, userId: string): Promise<void> {
  await replaceSearchEntries(transaction, userId, await lockWorkerProfile(transaction, userId));
}

/** Every change to a profile runs through here, so its search rows follow in the same transaction. */
async function writeProfile(
  transaction: Database,
  sql: string,
  parameters: SqlParameters & { user_id: string },
): Promise<void> {
  await executeStatement(transaction, sql, parameters);
  await refreshSearchEntries(transaction, parameters.user_id);
}

export async function upsertWorkerProfile(
  transaction: Database,
  profile: Required<Omit<WorkerProfileInput, "photo_url">> & {
    user_id: string;
    photo_id: string | null;
    now: Date;
  },
): Promise<void> {
  await writeProfile(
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

/** `changes` names columns. */
export async function updateWorkerProfile(
  transaction: Database,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = :${column}`);
  await writeProfile(
    transaction,
    `UPDATE worker_profiles SET ${assignments.join(", ")} WHERE user_id = :user_id`,
    { ...changes, user_id: userId, job_photo_ids: JSON.stringify(changes.job_photo_ids ?? []) },
  );
}

/** Translations and other users' `saved_workers` rows cascade. */
export async function deleteWorkerProfile(transaction: Database, userId: string): Promise<void> {
  await writeProfile(transaction, "DELETE FROM worker_profiles WHERE user_id = :user_id", {
    user_id: userId,
  });
}

export async function lockWorkerProfiles(transaction: Database, userIds: string[]): Promise<void> {
  await selectRows(
    transaction,
    z.unknown(),
    "SELECT user_id FROM worker_profiles WHERE user_id IN (:userIds) ORDER BY user_id FOR UPDATE",
    { userIds },
  );
}

const workAreaRowSchema = profileRowSchema.pick({
  trades: true,
  area_lat: true,
  area_lng: true,
  area_radius_km: true,
});

export function selectActiveWorkAreas(
  database: Database,
): Promise<z.infer<typeof workAreaRowSchema>[]> {
  return selectRows(
    database,
    workAreaRowSchema,
    `SELECT trades, area_lat, area_lng, area_radius_km FROM worker_profiles
     WHERE status = 'active' ORDER BY created_at, user_id`,
  );
}

/** Every id that has a profile or a search row. */
export async function selectAllWorkerIds(database: Database): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ user_id: z.string() }),
    `SELECT user_id FROM worker_profiles
     UNION SELECT worker_id FROM worker_search_entries
     UNION SELECT worker_id FROM worker_search_intervals`,
  );
  return rows.map((row) => row.user_id);
}
