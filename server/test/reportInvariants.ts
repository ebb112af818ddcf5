import type { Pool } from "mysql2/promise";
import { expect } from "vitest";

/** `reported_targets` and its total must equal a fresh grouping of the open reports. */
export async function expectConsistentReportedTargets(pool: Pool) {
  const [expectedRows] = await pool.query<[]>(
    `SELECT target_id, target_type, COUNT(*) AS report_count, COUNT(*) >= 3 AS is_priority,
       MIN(created_at) AS first_reported_at, MAX(created_at) AS last_reported_at
     FROM reports WHERE state = 'open' GROUP BY target_id, target_type ORDER BY target_id`,
  );
  const [rows] = await pool.query("SELECT * FROM reported_targets ORDER BY target_id");
  const [totals] = await pool.query(
    "SELECT COALESCE(MAX(target_count), 0) AS count FROM reported_target_total",
  );
  expect(rows).toEqual(expectedRows);
  expect(totals).toEqual([{ count: expectedRows.length }]);
}
