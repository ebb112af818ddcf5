import { z } from "zod";

export const shopTypeSchema = z
  .enum(["plumbing", "electrical", "metal", "electronics", "building_materials", "paint", "tools"])
  .meta({ id: "ShopType" });
export type ShopType = z.infer<typeof shopTypeSchema>;
