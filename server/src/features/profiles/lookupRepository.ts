import { selectRows, type Database } from "../../database/queries.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import {
  locatedCardRowSchema,
  WORKER_CARD_COLUMNS_SQL,
  type LocatedCardRow,
} from "../workers/workerCard.ts";

/** At most one row. `phone` is in E.164. */
export function selectWorkersByPublicPhone(
  database: Database,
  phone: string,
  viewerId: string,
): Promise<LocatedCardRow[]> {
  return selectRows(
    database,
    locatedCardRowSchema,
    `SELECT ${WORKER_CARD_COLUMNS_SQL}, area_lat, area_lng
     FROM users JOIN worker_profiles ON worker_profiles.user_id = users.id
     WHERE users.phone = :phone AND show_phone AND worker_profiles.status = 'active'
       AND NOT ${formatIsHiddenSql("worker", "users.id")}`,
    { phone, viewerId },
  );
}
