-- The working hours of each visible worker, derived from worker_profiles, in minutes since Monday
-- 00:00 local time. end_minute is exclusive.
CREATE TABLE worker_search_intervals (
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  start_minute SMALLINT NOT NULL,
  end_minute SMALLINT NOT NULL,
  PRIMARY KEY (worker_id, start_minute, end_minute)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
