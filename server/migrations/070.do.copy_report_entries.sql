INSERT INTO report_entries (report_id, reason, text, created_at)
SELECT reports.id, reports.reason, reports.text, reports.created_at
FROM reports LEFT JOIN report_entries AS copied ON copied.report_id = reports.id
WHERE copied.report_id IS NULL;
