-- The number of people who viewed or called a worker on a local date.
CREATE TABLE worker_daily_totals (
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  view_count INT UNSIGNED NOT NULL,
  call_count INT UNSIGNED NOT NULL,
  PRIMARY KEY (worker_id, date),
  FOREIGN KEY (worker_id) REFERENCES worker_profiles (user_id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
