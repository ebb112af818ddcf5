import type { Shop, ShopSuggestionItem } from "@/api/generated/endpoints";
import { CHILONZOR } from "./factories";

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  const workingDay = [{ opens_at: "09:00", closes_at: "19:00" }];
  return {
    id: "shop-1",
    name: "Rang Olami",
    type: "paint",
    address: "Bunyodkor Avenue 21",
    district: null,
    district_id: null,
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
    today_holiday_hours: null,
    overnight_closes_at: null,
    distance_km: 0.8,
    ...overrides,
  };
}

/** An open suggestion that adds the phone of `buildShop()`. */
export function buildShopSuggestion(
  overrides: Partial<ShopSuggestionItem> = {},
): ShopSuggestionItem {
  const { id, name, type, lat, lng, address, phone, hours } = buildShop();
  return {
    id: "suggestion-1",
    shop_id: id,
    state: "open",
    is_direct_edit: false,
    created_at: "2026-03-02T10:00:00Z",
    decided_at: null,
    previous: { name, type, lat, lng, address, phone: null, hours, is_closed: false },
    changes: { phone },
    duplicate: null,
    can_apply: true,
    can_undo: false,
    ...overrides,
  };
}
