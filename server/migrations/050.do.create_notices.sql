-- One row for each change that a user must hear about. order_id is NULL for a moderation decision.
-- sms_due_at is NULL when the change causes no SMS. The notices of one SMS share their reminded_at.
CREATE TABLE notices (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind VARCHAR(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  order_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  announced_at DATETIME(3) NULL,
  seen_at DATETIME(3) NULL,
  sms_due_at DATETIME(3) NULL,
  reminded_at DATETIME(3) NULL,
  INDEX notices_by_user (user_id, seen_at, created_at),
  INDEX notices_by_order (order_id),
  INDEX notices_by_due_time (seen_at, reminded_at, sms_due_at),
  INDEX notices_by_reminder (user_id, reminded_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (order_id) REFERENCES orders (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
