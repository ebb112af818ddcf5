import type { HideTarget } from "./schemas.ts";

/**
 * The SQL condition that the user `:viewerId` has hidden the target whose id is in `idColumn`. The
 * hint looks each row up by key, which for one page costs less than a temporary table of the hides.
 */
export function formatIsHiddenSql(targetType: HideTarget["target_type"], idColumn: string): string {
  return `EXISTS (
    SELECT /*+ NO_SEMIJOIN(MATERIALIZATION) */ 1 FROM hides WHERE hides.user_id = :viewerId
      AND hides.target_type = '${targetType}' AND hides.target_id = ${idColumn}
  )`;
}
