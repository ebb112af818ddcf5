import { z } from "zod";
import { coordinatesQuerySchema, createQueryNumberSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";

// The deepest page bounds both the cost of a search and the phone numbers that it can list.
export const MAX_SEARCH_PAGE = 50;

export const searchQuerySchema = coordinatesQuerySchema.extend({
  trade: tradeSchema,
  radius: createQueryNumberSchema(z.literal([5, 10, 25, 50])).default(10),
  page: createQueryNumberSchema(z.int().min(1).max(MAX_SEARCH_PAGE)).default(1),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;
