import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";

export type CityTableName = "shops" | "addresses";

const positionRowSchema = z.object({
  id: z.string(),
  city_id: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export function selectPositions(
  database: Database,
  tableName: CityTableName,
): Promise<z.infer<typeof positionRowSchema>[]> {
  return selectRows(database, positionRowSchema, `SELECT id, city_id, lat, lng FROM ${tableName}`);
}

export async function updateCityIds(
  transaction: Database,
  tableName: CityTableName,
  ids: string[],
  cityId: string,
): Promise<void> {
  if (ids.length === 0) return;
  await executeStatement(
    transaction,
    `UPDATE ${tableName} SET city_id = :cityId WHERE id IN (:ids)`,
    { cityId, ids },
  );
}
