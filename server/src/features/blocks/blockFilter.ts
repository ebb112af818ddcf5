/** The SQL condition that one user has blocked another. Each argument is a column or a parameter. */
export function formatHasBlockedSql(blockerId: string, blockedId: string): string {
  return `EXISTS (
    SELECT 1 FROM blocks WHERE blocks.blocker_id = ${blockerId} AND blocks.blocked_id = ${blockedId}
  )`;
}
