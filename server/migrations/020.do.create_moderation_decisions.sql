-- sequence_number orders decisions, also within one millisecond.
CREATE TABLE moderation_decisions (
  sequence_number BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  moderator_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  target_type ENUM('worker', 'shop', 'review') NOT NULL,
  target_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  action ENUM('dismiss', 'remove_review', 'remove_reply', 'suspend_profile', 'hide_shop') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  undone_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  undone_at DATETIME(3) NULL,
  INDEX moderation_decisions_by_target (target_id),
  FOREIGN KEY (moderator_id) REFERENCES users (id),
  FOREIGN KEY (undone_by) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
