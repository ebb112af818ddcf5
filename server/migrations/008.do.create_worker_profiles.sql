-- rating_avg, rating_count and job_photo_ids are derived from the worker's visible reviews.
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
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
