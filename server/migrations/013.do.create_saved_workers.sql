CREATE TABLE saved_workers (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, worker_id),
  INDEX saved_workers_by_time (user_id, created_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (worker_id) REFERENCES worker_profiles (user_id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
