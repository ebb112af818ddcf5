-- A row is current while source_hash equals the profile's description_hash.
CREATE TABLE description_translations (
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  lang ENUM('uz', 'ru', 'en') NOT NULL,
  text TEXT NOT NULL,
  source_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (worker_id, lang),
  FOREIGN KEY (worker_id) REFERENCES worker_profiles (user_id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
