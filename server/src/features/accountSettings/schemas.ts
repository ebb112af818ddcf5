import { z } from "zod";

export const listCountsSchema = z
  .object({ saved_worker_count: z.int(), hide_count: z.int(), block_count: z.int() })
  .meta({ id: "ListCounts" });
export type ListCounts = z.infer<typeof listCountsSchema>;
