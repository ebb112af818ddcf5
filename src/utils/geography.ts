import { z } from "zod";

export const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const KM_PER_DEGREE = 111.195;

export function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A flat-earth estimate, good within a city. Distances that users see come from the server. */
export function estimateDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.hypot(
    (to.lat - from.lat) * KM_PER_DEGREE,
    (to.lng - from.lng) * getKmPerLongitudeDegree((from.lat + to.lat) / 2),
  );
}
