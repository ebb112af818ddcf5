import type { ShopType } from "@/api/generated/endpoints";

/** Android draws a pin from its hue alone, so the hues are at least 25° apart. */
export const PIN_COLORS: Record<ShopType | "selected" | "centre", string> = {
  selected: "#D22B2B",
  building_materials: "#A8621F",
  electrical: "#D1C700",
  metal: "#5F7F3A",
  tools: "#138539",
  centre: "#088C8C",
  plumbing: "#1565C8",
  electronics: "#7A48D0",
  paint: "#B5327F",
};
