-- One row per target with open reports, derived from reports. The index is the queue's order.
CREATE TABLE reported_targets (
  target_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  target_type ENUM('worker', 'shop', 'review') NOT NULL,
  report_count INT UNSIGNED NOT NULL,
  is_priority BOOLEAN NOT NULL,
  first_reported_at DATETIME(3) NOT NULL,
  last_reported_at DATETIME(3) NOT NULL,
  PRIMARY KEY (target_id, target_type),
  INDEX reported_targets_by_priority (is_priority DESC, first_reported_at, target_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
