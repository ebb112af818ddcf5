-- state: 'uploaded' until a profile or review uses it, 'withheld' while a moderator has removed
-- its review, 'discarded' until the purge job has deleted its files.
CREATE TABLE photos (
  id CHAR(32) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  owner_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  purpose ENUM('profile', 'review') NOT NULL,
  state ENUM('uploaded', 'attached', 'withheld', 'discarded') NOT NULL,
  captured_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  INDEX photos_by_state (state, created_at),
  FOREIGN KEY (owner_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
