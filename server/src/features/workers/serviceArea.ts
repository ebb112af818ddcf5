import { computeDistanceKm } from "../../domain/distance.ts";
import type { City } from "../places/schemas.ts";
import type { OwnWorkerProfile } from "./schemas.ts";

/** Whether a search from within one of `cities` can find a worker with this work area. */
export function isInServiceArea(
  cities: City[],
  area: Pick<OwnWorkerProfile, "area_lat" | "area_lng" | "area_radius_km">,
): boolean {
  const centre = { lat: area.area_lat, lng: area.area_lng };
  return cities.some(
    (city) => computeDistanceKm(city, centre) <= city.service_radius_km + area.area_radius_km,
  );
}
