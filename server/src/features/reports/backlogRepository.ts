import { z } from "zod";
import { selectRow, type Database } from "../../database/queries.ts";

export async function selectOldestOpenReportTime(database: Database): Promise<Date | null> {
  const row = await selectRow(
    database,
    z.object({ created_at: z.date().nullable() }),
    "SELECT MIN(created_at) AS created_at FROM reports WHERE open_flag = TRUE",
  );
  return row.created_at;
}
