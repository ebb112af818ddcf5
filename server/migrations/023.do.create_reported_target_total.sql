-- The row count of reported_targets, in a single row that the first report creates.
CREATE TABLE reported_target_total (
  id TINYINT UNSIGNED PRIMARY KEY,
  target_count INT NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
