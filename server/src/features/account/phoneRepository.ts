import { z } from "zod";
import { selectOptionalRow, type Database } from "../../database/queries.ts";

export async function selectUserIdByPhone(
  database: Database,
  phone: string,
): Promise<string | null> {
  const row = await selectOptionalRow(
    database,
    z.object({ id: z.string() }),
    "SELECT id FROM users WHERE phone = :phone",
    { phone },
  );
  return row?.id ?? null;
}
