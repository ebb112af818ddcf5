-- One row for each deleted account that was suspended, blocked or reported. holder_id is the latest
-- account with the same phone number: the deleted one, until the number signs up again.
CREATE TABLE retained_phones (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  phone_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  holder_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  INDEX retained_phones_by_phone (phone_hash),
  INDEX retained_phones_by_expiry (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (holder_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
