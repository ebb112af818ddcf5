import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccount } from "../account/repository.ts";
import { getPhotoIdFromUrl, getPhotoUrl } from "../photos/photoFiles.ts";
import { updatePhotoState } from "../photos/repository.ts";
import { attachPhoto } from "../photos/service.ts";
import { syncProfileStatus } from "./profileStatus.ts";
import {
  lockWorkerProfile,
  selectWorkerProfile,
  updateWorkerProfile,
  upsertWorkerProfile,
} from "./repository.ts";
import {
  DEFAULT_AREA_RADIUS_KM,
  DEFAULT_SHOW_PHONE,
  type OwnWorkerProfile,
  type WorkerProfileInput,
} from "./schemas.ts";

export async function getOwnWorkerProfile(
  { pool }: Context,
  userId: string,
): Promise<OwnWorkerProfile> {
  const profile = await selectWorkerProfile(pool, userId);
  if (!profile) throw new ApiError("not_found", "worker profile not found");
  return { ...profile, photo_url: profile.photo_id && getPhotoUrl(profile.photo_id) };
}

export async function saveWorkerProfile(
  context: Context,
  userId: string,
  { photo_url, working_hours, price_from, ...fields }: WorkerProfileInput,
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
    const photoId = await replaceProfilePhoto(
      transaction,
      userId,
      current?.photo_id ?? null,
      photo_url,
    );
    await upsertWorkerProfile(transaction, {
      ...fields,
      user_id: userId,
      photo_id: photoId,
      area_radius_km: fields.area_radius_km ?? current?.area_radius_km ?? DEFAULT_AREA_RADIUS_KM,
      show_phone: fields.show_phone ?? current?.show_phone ?? DEFAULT_SHOW_PHONE,
      working_hours: resolveOptionalField(working_hours, current?.working_hours),
      price_from: resolveOptionalField(price_from, current?.price_from),
      now: context.clock.now(),
    });
    await syncProfileStatus(transaction, { userId, previous: current, now: context.clock.now() });
  });
  return getOwnWorkerProfile(context, userId);
}

export async function updateWorkerAvailability(
  context: Context,
  userId: string,
  isTakingOrders: boolean,
): Promise<OwnWorkerProfile> {
  await runInTransaction(context.pool, (transaction) =>
    updateWorkerProfile(transaction, userId, { is_taking_orders: isTakingOrders }),
  );
  return getOwnWorkerProfile(context, userId);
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
