export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Haversine distance, rounded half up to 0.1 km. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return Math.round(20 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)))) / 10;
}

/**
 * `computeDistanceKm` as an SQL expression, in integer tenths of a kilometre, from the parameters
 * `:lat` and `:lng` to the columns `lat` and `lng`. It uses FLOOR(x + 0.5) because ROUND on a
 * double rounds half to even. MySQL reads a plain literal as DECIMAL and would convert it for each
 * row, so the constants are cast or have an exponent.
 */
export const DISTANCE_TENTHS_SQL = `FLOOR(5e-1 + ${20 * EARTH_RADIUS_KM}e0 * ASIN(LEAST(1, SQRT(
  POW(SIN(RADIANS(lat - CAST(:lat AS DOUBLE)) / 2), 2) +
  COS(RADIANS(CAST(:lat AS DOUBLE))) * COS(RADIANS(lat)) *
    POW(SIN(RADIANS(lng - CAST(:lng AS DOUBLE)) / 2), 2)))))`;
