-- open_flag is NULL outside the state 'open', so the unique key binds that state only.
-- reports_by_reporter backs the foreign key, so resolving a report takes no lock on its reporter.
CREATE TABLE reports (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  reporter_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  target_type ENUM('worker', 'shop', 'review') NOT NULL,
  target_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  reason ENUM('fake', 'abusive', 'wrong_info', 'spam', 'other') NOT NULL,
  text VARCHAR(500) NULL,
  state ENUM('open', 'dismissed', 'actioned') NOT NULL DEFAULT 'open',
  decision_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  open_flag BOOLEAN AS (IF(state = 'open', TRUE, NULL)) STORED,
  UNIQUE KEY one_open_report (target_id, target_type, open_flag, reporter_id),
  INDEX reports_by_reporter (reporter_id),
  FOREIGN KEY (reporter_id) REFERENCES users (id),
  FOREIGN KEY (decision_id) REFERENCES moderation_decisions (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
