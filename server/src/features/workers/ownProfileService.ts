import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccount } from "../account/repository.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";
import { getPhotoIdFromUrl, getPhotoUrl } from "../photos/photoFiles.ts";
import { updatePhotoState } from "../photos/repository.ts";
import { attachPhoto } from "../photos/uploadService.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { syncProfileStatus } from "./profileStatus.ts";
import {
  lockWorkerProfile,
  selectWorkerProfile,
  updateWorkerProfile,
  upsertWorkerProfile,
  type WorkerProfileRow,
} from "./repository.ts";
import {
  DEFAULT_AREA_RADIUS_KM,
  DEFAULT_SHOW_PHONE,
  type OwnWorkerProfile,
  type WorkerProfileInput,
  type WorkerProfileUpdate,
} from "./schemas.ts";
import { isInServiceArea } from "./serviceArea.ts";

export async function getOwnWorkerProfile(
  { pool }: Context,
  userId: string,
): Promise<OwnWorkerProfile> {
  const [profile, cities] = await Promise.all([
    selectWorkerProfile(pool, userId),
    selectEnabledCities(pool),
  ]);
  if (!profile) throw new ApiError("not_found", "worker profile not found");
  return {
    ...profile,
    photo_url: profile.photo_id && getPhotoUrl(profile.photo_id),
    is_in_service_area: isInServiceArea(cities, profile),
  };
}

export async function saveWorkerProfile(
  context: Context,
  userId: string,
  input: WorkerProfileInput,
): Promise<OwnWorkerProfile> {
  await runInTransaction(context.pool, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account.display_name === null) {
      throw new ApiError(
        "display_name_required",
        "set display_name before creating a worker profile",
      );
    }
    const current = await lockWorkerProfile(transaction, userId);
    await applyProfileInput(transaction, input, { userId, current, now: context.clock.now() });
  });
  return getOwnWorkerProfile(context, userId);
}

export async function patchWorkerProfile(
  context: Context,
  userId: string,
  { is_taking_orders, working_hours: changedDays, ...fields }: WorkerProfileUpdate,
): Promise<OwnWorkerProfile> {
  await runInTransaction(context.pool, async (transaction) => {
    await lockAccount(transaction, userId);
    const current = await lockWorkerProfile(transaction, userId);
    if (!current) throw new ApiError("not_found", "worker profile not found");

    const { trades, description, description_lang, area_lat, area_lng } = current;
    const working_hours =
      changedDays &&
      buildWeeklyHours((day) => changedDays[day] ?? current.working_hours?.[day] ?? []);
    await applyProfileInput(
      transaction,
      { trades, description, description_lang, area_lat, area_lng, working_hours, ...fields },
      { userId, current, now: context.clock.now() },
    );
    if (is_taking_orders !== undefined) {
      await updateWorkerProfile(transaction, userId, { is_taking_orders });
    }
  });
  return getOwnWorkerProfile(context, userId);
}

/** The caller holds the locks on the account and on `current`, which is null for a new profile. */
async function applyProfileInput(
  transaction: Database,
  { photo_url, working_hours, price_from, ...fields }: WorkerProfileInput,
  { userId, current, now }: { userId: string; current: WorkerProfileRow | null; now: Date },
): Promise<void> {
  await upsertWorkerProfile(transaction, {
    ...fields,
    user_id: userId,
    photo_id: await replaceProfilePhoto(transaction, userId, current?.photo_id ?? null, photo_url),
    area_radius_km: fields.area_radius_km ?? current?.area_radius_km ?? DEFAULT_AREA_RADIUS_KM,
    show_phone: fields.show_phone ?? current?.show_phone ?? DEFAULT_SHOW_PHONE,
    working_hours: resolveOptionalField(working_hours, current?.working_hours),
    price_from: resolveOptionalField(price_from, current?.price_from),
    now,
  });
  await syncProfileStatus(transaction, { userId, previous: current, now });
}

/** An omitted `input` keeps the stored value, and null clears it. */
function resolveOptionalField<Value>(
  input: Value | null | undefined,
  stored: Value | null = null,
): Value | null {
  return input === undefined ? stored : input;
}

async function replaceProfilePhoto(
  transaction: Database,
  ownerId: string,
  currentPhotoId: string | null,
  photoUrl: string | null | undefined,
): Promise<string | null> {
  if (photoUrl === undefined) return currentPhotoId;
  if (currentPhotoId && photoUrl && getPhotoIdFromUrl(photoUrl) === currentPhotoId) {
    return currentPhotoId;
  }

  if (currentPhotoId) await updatePhotoState(transaction, currentPhotoId, "discarded");
  return photoUrl === null
    ? null
    : attachPhoto(transaction, photoUrl, { ownerId, purpose: "profile" });
}
