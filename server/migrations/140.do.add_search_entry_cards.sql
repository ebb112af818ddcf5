-- Copies of what a result's card shows, so that a search joins no table. phone is NULL when the
-- worker keeps it private.
ALTER TABLE worker_search_entries
  ADD COLUMN display_name VARCHAR(40) NULL,
  ADD COLUMN phone VARCHAR(16) CHARACTER SET ascii NULL,
  ADD COLUMN photo_id VARCHAR(32) CHARACTER SET ascii NULL,
  ADD COLUMN trades VARCHAR(128) CHARACTER SET ascii NULL,
  ADD COLUMN job_photo_ids VARCHAR(128) CHARACTER SET ascii NULL,
  ADD COLUMN price_from INT UNSIGNED NULL,
  ADD COLUMN working_hours VARCHAR(2500) CHARACTER SET ascii NULL;
