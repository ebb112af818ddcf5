-- One row per visible worker and trade, derived from worker_profiles. The primary key clusters
-- neighbouring workers, so a search reads a few short ranges.
CREATE TABLE worker_search_entries (
  trade ENUM(
    'plumber', 'electrician', 'welder', 'air_conditioning', 'carpenter',
    'painter', 'appliance', 'general_laborer', 'day_laborer'
  ) NOT NULL,
  cell_key BIGINT NOT NULL,
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  area_radius_km TINYINT UNSIGNED NOT NULL,
  rating_avg DECIMAL(2, 1) NULL,
  rating_count INT UNSIGNED NOT NULL,
  PRIMARY KEY (trade, cell_key, worker_id),
  INDEX worker_search_entries_by_worker (worker_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
