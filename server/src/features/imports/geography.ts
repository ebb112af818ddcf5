import type { Database } from "../../database/queries.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { PointGrid } from "../../domain/pointGrid.ts";
import { selectAllAddresses, type StoredAddress } from "../geocoding/repository.ts";
import { lockCities, selectAllPlaces, type CityRow, type PlaceRow } from "../places/repository.ts";
import { findServingCity } from "../places/service.ts";
import { RowError } from "./errors.ts";
import { parseCoordinates } from "./parseCells.ts";
import type { Cells } from "./sourceRows.ts";

const STREET_RADIUS_METRES = 150;

/** The stored cities, places and addresses. */
export interface Geography {
  cities: CityRow[];
  places: PlaceRow[];
  addresses: StoredAddress[];
  streetGrid: PointGrid<StoredAddress>;
}

export interface RowPosition extends Coordinates {
  city_id: string;
  district_id: string | null;
}

export async function lockGeography(transaction: Database): Promise<Geography> {
  const cities = await lockCities(transaction);
  const places = await selectAllPlaces(transaction);
  const addresses = await selectAllAddresses(transaction);
  const streetGrid = new PointGrid<StoredAddress>();
  for (const address of addresses) {
    if (address.kind === "street") streetGrid.addPoint("street", address);
  }
  return { cities, places, addresses, streetGrid };
}

/** A disabled city owns the points that no enabled city serves, so it can be filled before launch. */
export function findOwningCityId(cities: CityRow[], point: Coordinates): string | undefined {
  const enabledCities = cities.filter((city) => city.is_enabled);
  return (findServingCity(enabledCities, point) ?? findServingCity(cities, point))?.id;
}

/** `district_id` holds a place's id or its osm_id. */
export function parsePosition(
  cells: Cells,
  { cities, places }: Geography,
  addWarning: (reason: string) => void,
): RowPosition {
  const point = parseCoordinates(cells);
  const cityId = findOwningCityId(cities, point);
  if (!cityId) {
    const isSwapped = findOwningCityId(cities, { lat: point.lng, lng: point.lat });
    throw new RowError(
      isSwapped
        ? "lat and lng are swapped"
        : "outside every city's service area; run import:city first",
    );
  }

  const reference = cells.district_id?.toLowerCase().replace(/^osm:/, "");
  const district = places.find(
    (place) => place.id.toLowerCase() === reference || place.osm_id === reference,
  );
  if (reference && !district) {
    addWarning(`district_id ${JSON.stringify(cells.district_id)} is not a listed place`);
  }
  return { ...point, city_id: cityId, district_id: district?.id ?? null };
}

export function findNearStreet(
  { streetGrid }: Geography,
  point: Coordinates,
): StoredAddress | undefined {
  return streetGrid.findNearest(["street"], point, STREET_RADIUS_METRES);
}
