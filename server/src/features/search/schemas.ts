import { z } from "zod";
import {
  coordinatesQuerySchema,
  createQueryNumberSchema,
  queryBooleanSchema,
} from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";

// The deepest page bounds both the cost of a search and the phone numbers that it can list.
export const MAX_SEARCH_PAGE = 50;

export const MAX_WORKER_COUNT = 100;
export const SEARCH_RADII_KM = [5, 10, 25, 50] as const;

const radiusSchema = z.literal(SEARCH_RADII_KM);

export const searchAreaQuerySchema = coordinatesQuerySchema.extend({
  radius: createQueryNumberSchema(radiusSchema).default(10),
});
export type SearchAreaQuery = z.infer<typeof searchAreaQuerySchema>;

export const searchFilterQuerySchema = searchAreaQuerySchema.extend({
  trade: tradeSchema,
  available_now: queryBooleanSchema.optional(),
  min_rating: createQueryNumberSchema(z.number().min(1).max(5)).optional(),
});
export type SearchFilterQuery = z.infer<typeof searchFilterQuerySchema>;

export const searchQuerySchema = searchFilterQuerySchema.extend({
  page: createQueryNumberSchema(z.int().min(1).max(MAX_SEARCH_PAGE)).default(1),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const workerCountSchema = z.int().meta({ description: `Counting stops at ${MAX_WORKER_COUNT}` });

export const tradeCountSchema = z
  .object({ trade: tradeSchema, count: workerCountSchema })
  .meta({ id: "TradeCount" });
export type TradeCount = z.infer<typeof tradeCountSchema>;

export const widerRadiusSchema = z
  .object({
    radius: radiusSchema.nullable().meta({ description: "Null when no wider radius has workers" }),
    count: workerCountSchema,
  })
  .meta({ id: "WiderRadius" });
export type WiderRadius = z.infer<typeof widerRadiusSchema>;
