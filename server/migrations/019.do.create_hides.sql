CREATE TABLE hides (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  target_type ENUM('worker', 'shop', 'review_author') NOT NULL,
  target_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, target_type, target_id),
  INDEX hides_by_target (target_id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
