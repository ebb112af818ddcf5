import { z } from "zod";
import { selectRows, type Database } from "../../database/queries.ts";

const positionRowSchema = z.object({
  id: z.string(),
  city_id: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export function selectPositions(
  database: Database,
  tableName: "shops" | "addresses",
): Promise<z.infer<typeof positionRowSchema>[]> {
  return selectRows(database, positionRowSchema, `SELECT id, city_id, lat, lng FROM ${tableName}`);
}
