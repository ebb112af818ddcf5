-- One row for each time that a moderator read an account or searched for a phone number. user_id is
-- NULL when no account had the number, which is never stored.
CREATE TABLE user_lookups (
  id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
  moderator_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  method ENUM('id', 'phone') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (moderator_id) REFERENCES users (id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
