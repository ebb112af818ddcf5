CREATE TABLE places (
  id VARCHAR(64) PRIMARY KEY,
  city_id VARCHAR(64) NOT NULL,
  kind ENUM('city', 'district', 'town') NOT NULL,
  name_uz VARCHAR(100) NOT NULL,
  name_ru VARCHAR(100) NOT NULL,
  name_en VARCHAR(100) NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  osm_id VARCHAR(32) NULL,
  FOREIGN KEY (city_id) REFERENCES cities (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
