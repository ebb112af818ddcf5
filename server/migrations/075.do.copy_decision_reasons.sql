-- An earlier decision takes the most frequent reason of the reports that it resolved.
UPDATE moderation_decisions SET reason = COALESCE((
  SELECT entries.reason FROM reports JOIN report_entries AS entries ON entries.report_id = reports.id
  WHERE reports.decision_id = moderation_decisions.id
  GROUP BY entries.reason ORDER BY COUNT(*) DESC, entries.reason LIMIT 1
), 'other');
