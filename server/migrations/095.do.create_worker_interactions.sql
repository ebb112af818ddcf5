-- Who was counted today, so that each person counts once a day. date is the worker's local date, and
-- expires_at is its end.
CREATE TABLE worker_interactions (
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  kind ENUM('view', 'call') NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (worker_id, date, kind, user_id),
  INDEX worker_interactions_by_expiry (expires_at),
  FOREIGN KEY (worker_id) REFERENCES worker_profiles (user_id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
