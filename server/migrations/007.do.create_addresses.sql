-- place_ref identifies the address in its data source. A missing translation is NULL.
CREATE TABLE addresses (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  place_ref VARCHAR(191) NOT NULL UNIQUE,
  city_id VARCHAR(64) NOT NULL,
  district_id VARCHAR(64) NULL,
  kind VARCHAR(32) NOT NULL,
  name VARCHAR(300) NOT NULL,
  name_uz VARCHAR(300) NULL,
  name_ru VARCHAR(300) NULL,
  name_en VARCHAR(300) NULL,
  alt_names JSON NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  INDEX addresses_by_city (city_id, id),
  FOREIGN KEY (city_id) REFERENCES cities (id),
  FOREIGN KEY (district_id) REFERENCES places (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
