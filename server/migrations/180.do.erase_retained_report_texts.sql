-- The text of a report can identify the deleted account that it is about.
UPDATE report_entries JOIN reports ON reports.id = report_entries.report_id
SET report_entries.text = NULL
WHERE reports.target_type = 'deleted_account';
