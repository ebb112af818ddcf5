-- The moderation queue groups the open reports from this index alone.
ALTER TABLE reports ADD INDEX open_reports_by_target (open_flag, target_id, target_type, created_at);
