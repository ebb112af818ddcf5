-- address_version changes with the city's addresses or places, which invalidates geocoder indexes.
CREATE TABLE cities (
  id VARCHAR(64) PRIMARY KEY,
  name_uz VARCHAR(100) NOT NULL,
  name_ru VARCHAR(100) NOT NULL,
  name_en VARCHAR(100) NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  service_radius_km SMALLINT UNSIGNED NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  is_enabled BOOLEAN NOT NULL,
  address_version INT UNSIGNED NOT NULL DEFAULT 0
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
