-- rating_avg, rating_count and job_photo_ids are derived from the worker's visible reviews.
-- translated_hash is the description_hash that was last translated into every language. The index
-- is the translation job's queue: any change to a description makes its row pending.
CREATE TABLE worker_profiles (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  trades JSON NOT NULL,
  description VARCHAR(2000) NOT NULL,
  description_lang ENUM('uz', 'ru', 'en') NOT NULL,
  photo_id CHAR(32) CHARACTER SET ascii COLLATE ascii_bin NULL,
  area_lat DOUBLE NOT NULL,
  area_lng DOUBLE NOT NULL,
  area_radius_km TINYINT UNSIGNED NOT NULL,
  show_phone BOOLEAN NOT NULL,
  working_hours JSON NULL,
  price_from INT UNSIGNED NULL,
  is_taking_orders BOOLEAN NOT NULL DEFAULT TRUE,
  status ENUM('active', 'suspended') NOT NULL DEFAULT 'active',
  rating_avg DECIMAL(2, 1) NULL,
  rating_count INT UNSIGNED NOT NULL DEFAULT 0,
  job_photo_ids JSON NOT NULL DEFAULT ('[]'),
  created_at DATETIME(3) NOT NULL,
  description_hash VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin
    AS (SHA2(CONCAT(description_lang, ':', description), 256)) STORED,
  translated_hash VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL DEFAULT '',
  translation_retry_at DATETIME(3) NOT NULL DEFAULT '1970-01-01 00:00:00',
  is_translation_pending BOOLEAN AS (translated_hash <> description_hash) STORED,
  INDEX worker_profiles_by_translation (is_translation_pending, translation_retry_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
