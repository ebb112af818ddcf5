import { LRUCache } from "lru-cache";
import { type Coordinates } from "../../domain/distance.ts";
import { getOpenStatus } from "../hours/openStatus.ts";
import { weeklyHoursSchema } from "../hours/schemas.ts";
import type { City } from "../places/schemas.ts";
import { findServingCity, sortCitiesByDistance } from "../places/service.ts";

export interface LocalTime {
  now: Date;
  timeZone: string;
}

export interface Availability {
  is_available_now: boolean;
  available_until: Date | null;
}

export const UNAVAILABLE: Availability = { is_available_now: false, available_until: null };

// Workers share few distinct schedules, and a result holds until the schedule's next change.
const cache = new LRUCache<string, { availability: Availability; from: Date; until: Date | null }>({
  max: 5000,
});

/** `hoursJson` is the column `working_hours`, unparsed. */
export function getAvailability(hoursJson: string, { now, timeZone }: LocalTime): Availability {
  const key = timeZone + hoursJson;
  const cached = cache.get(key);
  if (cached && cached.from <= now && (cached.until === null || now < cached.until)) {
    return cached.availability;
  }

  const hours = weeklyHoursSchema.parse(JSON.parse(hoursJson));
  const { state, valid_until } = getOpenStatus(hours, now, timeZone);
  // The state "open" ends when "closes_soon" begins, and that state ends at the closing time.
  const until =
    state === "open" && valid_until
      ? getOpenStatus(hours, valid_until, timeZone).valid_until
      : valid_until;
  const availability =
    state === "closed" ? UNAVAILABLE : { is_available_now: true, available_until: until };
  cache.set(key, { availability, from: now, until });
  return availability;
}

/** A work area's centre may lie outside every service area. The nearest city applies then. */
export function findTimeZone(cities: City[], area: Coordinates): string {
  const city = findServingCity(cities, area) ?? sortCitiesByDistance(cities, area)[0];
  return city?.time_zone ?? "UTC";
}
