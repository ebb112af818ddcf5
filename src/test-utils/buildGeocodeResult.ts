import type { GeocodeResult } from "@/api/generated/endpoints";

export function buildGeocodeResult(overrides: Partial<GeocodeResult> = {}): GeocodeResult {
  return {
    label: "Chilonzor 9, Chilonzor",
    name: "Chilonzor 9",
    name_uz: "Chilonzor 9-mavze",
    name_ru: "Чиланзар-9",
    name_en: "Chilonzor 9",
    district: "Chilonzor",
    kind: "neighborhood",
    lat: 41.281,
    lng: 69.197,
    ...overrides,
  };
}
