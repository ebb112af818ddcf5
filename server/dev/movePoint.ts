import { EARTH_RADIUS_KM, toRadians, type Coordinates } from "../src/domain/distance.ts";

export const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

/** A planar approximation, accurate to a few metres within a city. */
export function movePoint(
  origin: Coordinates,
  distanceKm: number,
  bearingRadians: number,
): Coordinates {
  const degrees = distanceKm / KM_PER_DEGREE;
  return {
    lat: origin.lat + degrees * Math.cos(bearingRadians),
    lng: origin.lng + (degrees * Math.sin(bearingRadians)) / Math.cos(toRadians(origin.lat)),
  };
}
