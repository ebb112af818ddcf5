import { getKmPerLongitudeDegree, KM_PER_DEGREE, type Coordinates } from "@/utils/geography";

const MIN_SPAN_KM = 1;
/** Leaves room for the pins at the edges. */
const MARGIN_FACTOR = 1.35;

/** The square that contains all of `points`, which must not be empty. */
export function computeMapRegion(points: Coordinates[]): { centre: Coordinates; spanKm: number } {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const extentKm = Math.max(
    (north - south) * KM_PER_DEGREE,
    (east - west) * getKmPerLongitudeDegree(centre.lat),
  );
  return { centre, spanKm: Math.max(MIN_SPAN_KM, extentKm * MARGIN_FACTOR) };
}
