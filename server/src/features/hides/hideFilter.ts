import type { HideTarget } from "./schemas.ts";

/** The SQL condition that the user `:viewerId` has hidden the target whose id is in `idColumn`. */
export function formatIsHiddenSql(targetType: HideTarget["target_type"], idColumn: string): string {
  return `EXISTS (
    SELECT 1 FROM hides WHERE hides.user_id = :viewerId
      AND hides.target_type = '${targetType}' AND hides.target_id = ${idColumn}
  )`;
}
