import type { Database } from "../../src/database/queries.ts";
import { upsertRows } from "../../src/database/upsertRows.ts";
import { addMilliseconds, DAY_MS } from "../../src/domain/time.ts";
import { listWorkers, type DemoPeople } from "./createPeople.ts";
import type { DemoPhotos } from "./createPhotos.ts";
import { getLanguage } from "./localizedText.ts";

export async function insertPeople(
  transaction: Database,
  people: DemoPeople,
  photos: DemoPhotos,
  now: Date,
): Promise<void> {
  const createdAt = addMilliseconds(now, -365 * DAY_MS);
  const workers = listWorkers(people);

  await upsertRows(
    transaction,
    "users",
    [people.client, people.moderator, ...people.otherClients, ...workers].map((user) => ({
      id: user.id,
      phone: user.phone,
      display_name: user.display_name,
      ui_lang: getLanguage(user.locale),
      role: user === people.moderator ? "moderator" : "user",
      created_at: createdAt,
    })),
  );
  await upsertRows(
    transaction,
    "photos",
    [...photos.portraitIdsByWorkerId].map(([workerId, photoId]) => ({
      id: photoId,
      owner_id: workerId,
      purpose: "profile",
      state: "attached",
      created_at: createdAt,
    })),
  );
  await upsertRows(
    transaction,
    "photos",
    photos.workPhotos.map(({ id, workerId }, index) => ({
      id,
      owner_id: workerId,
      purpose: "work",
      state: "attached",
      captured_at: addMilliseconds(createdAt, index),
      created_at: createdAt,
    })),
  );
  await upsertRows(
    transaction,
    "worker_profiles",
    workers.map((worker) => ({
      user_id: worker.id,
      trades: JSON.stringify(worker.trades),
      description: worker.description,
      description_lang: getLanguage(worker.locale),
      photo_id: photos.portraitIdsByWorkerId.get(worker.id) ?? null,
      area_lat: worker.area.lat,
      area_lng: worker.area.lng,
      area_radius_km: worker.radiusKm,
      show_phone: worker.isPhoneShown,
      working_hours: worker.hours && JSON.stringify(worker.hours),
      price_from: worker.price,
      created_at: createdAt,
    })),
  );
}
