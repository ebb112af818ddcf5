import type { Shop } from "@/api/generated/endpoints";
import { CHILONZOR } from "./factories";

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  const workingDay = [{ opens_at: "09:00", closes_at: "19:00" }];
  return {
    id: "shop-1",
    name: "Rang Olami",
    type: "paint",
    address: "Bunyodkor Avenue 21",
    district: null,
    near_street: null,
    phone: "+998712000101",
    ...CHILONZOR,
    hours: {
      monday: workingDay,
      tuesday: workingDay,
      wednesday: workingDay,
      thursday: workingDay,
      friday: workingDay,
      saturday: [{ opens_at: "10:00", closes_at: "14:00" }],
      sunday: [],
    },
    open_status: { state: "open", valid_until: null },
    today: "monday",
    distance_km: 0.8,
    ...overrides,
  };
}
