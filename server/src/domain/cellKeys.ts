import { EARTH_RADIUS_KM, toRadians, type Coordinates } from "./distance.ts";

// A cell key orders points by latitude band of 0.01°, then by longitude in steps of 0.0001°.
const BANDS_PER_DEGREE = 100;
const COLUMNS_PER_DEGREE = 10_000;
const KEYS_PER_BAND = 10_000_000;

/** A distance up to 50 m past a radius still rounds down to it. */
const ROUNDING_MARGIN_KM = 0.051;

export type KeyRange = [first: number, last: number];

function getBand(lat: number): number {
  return Math.floor((lat + 90) * BANDS_PER_DEGREE);
}

function getColumn(lng: number): number {
  return Math.floor((lng + 180) * COLUMNS_PER_DEGREE);
}

/** Divides a cell key into the key of its density cell, which is 0.01° by 0.01°. */
export const KEYS_PER_DENSITY_CELL = COLUMNS_PER_DEGREE / BANDS_PER_DEGREE;
export const DENSITY_CELLS_PER_BAND = KEYS_PER_BAND / KEYS_PER_DENSITY_CELL;

export function computeDensityCellAreaKm2(lat: number): number {
  return (toRadians(1 / BANDS_PER_DEGREE) * EARTH_RADIUS_KM) ** 2 * Math.cos(toRadians(lat));
}

export function computeCellKey({ lat, lng }: Coordinates): number {
  return getBand(lat) * KEYS_PER_BAND + getColumn(lng);
}

/** One range per band, which together hold every point whose rounded distance is within `radiusKm`. */
export function computeKeyRanges(centre: Coordinates, radiusKm: number): KeyRange[] {
  const angle = (radiusKm + ROUNDING_MARGIN_KM) / EARTH_RADIUS_KM;
  const latSpan = (angle * 180) / Math.PI;
  const ranges: KeyRange[] = [];

  for (let band = getBand(centre.lat - latSpan); band <= getBand(centre.lat + latSpan); band += 1) {
    const lngSpan = computeLongitudeSpan(centre, angle, band);
    const crossesAntimeridian = Math.abs(centre.lng) + lngSpan >= 180;
    const [west, east] = crossesAntimeridian
      ? [-180, 180]
      : [centre.lng - lngSpan, centre.lng + lngSpan];
    ranges.push([band * KEYS_PER_BAND + getColumn(west), band * KEYS_PER_BAND + getColumn(east)]);
  }
  return ranges;
}

/** An upper bound, in degrees, of the circle's half-width in `band`: the haversine formula solved for longitude. */
function computeLongitudeSpan(centre: Coordinates, angle: number, band: number): number {
  const south = band / BANDS_PER_DEGREE - 90;
  const north = (band + 1) / BANDS_PER_DEGREE - 90;
  const minLatDifference = Math.max(0, south - centre.lat, centre.lat - north);
  const maxAbsoluteLat = Math.min(90, Math.max(Math.abs(south), Math.abs(north)));

  const haversine =
    (Math.sin(angle / 2) ** 2 - Math.sin(toRadians(minLatDifference) / 2) ** 2) /
    (Math.cos(toRadians(centre.lat)) * Math.cos(toRadians(maxAbsoluteLat)));
  return (Math.asin(Math.sqrt(Math.min(1, Math.max(0, haversine)))) * 360) / Math.PI;
}
