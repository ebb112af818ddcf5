import { executeStatement, type Database } from "../../database/queries.ts";
import type { Role } from "../account/schemas.ts";

/** Returns whether an account has `phone` (E.164). */
export async function updateRole(database: Database, phone: string, role: Role): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "UPDATE users SET role = :role WHERE phone = :phone",
    { phone, role },
  );
  return rowCount === 1;
}
