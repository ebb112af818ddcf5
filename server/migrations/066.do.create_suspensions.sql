-- A row outlives a deleted account: user_id becomes NULL, and phone_hash finds the next account
-- with the same number until expires_at. Scope 'profile' is stored only from that deletion on,
-- because worker_profiles.status holds the suspension of an existing profile.
CREATE TABLE suspensions (
  id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  phone_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  scope ENUM('profile', 'account') NOT NULL,
  reason ENUM('fake', 'abusive', 'wrong_info', 'spam', 'other') NOT NULL,
  is_lifted BOOLEAN NOT NULL DEFAULT FALSE,
  expires_at DATETIME(3) NULL,
  UNIQUE KEY one_suspension (user_id, scope),
  INDEX suspensions_by_phone (phone_hash),
  INDEX suspensions_by_expiry (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
