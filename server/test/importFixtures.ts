import type { CityFile } from "../src/features/places/schemas.ts";

export const SAMARKAND = { lat: 39.655, lng: 66.96 };

export function buildCityFile(overrides: Partial<CityFile> = {}) {
  const id = overrides.id ?? "samarkand";
  const { lat, lng } = { ...SAMARKAND, ...overrides };
  const city = { id, name_uz: "Samarqand", name_ru: "Самарканд", name_en: "Samarkand", lat, lng };
  return JSON.stringify({
    ...city,
    service_radius_km: 20,
    time_zone: "Asia/Samarkand",
    places: [{ ...city, kind: "city" }],
    ...overrides,
  });
}
