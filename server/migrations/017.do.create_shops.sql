-- place_ref identifies the shop in its data source. Only a moderator's decision changes status.
-- alt_names lists other spellings, by which an import recognises the shop.
CREATE TABLE shops (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  place_ref VARCHAR(191) NOT NULL UNIQUE,
  city_id VARCHAR(64) NOT NULL,
  name VARCHAR(200) NOT NULL,
  alt_names JSON NOT NULL,
  type ENUM(
    'plumbing', 'electrical', 'metal', 'electronics', 'building_materials', 'paint', 'tools'
  ) NOT NULL,
  address VARCHAR(300) NULL,
  district_id VARCHAR(64) NULL,
  near_street JSON NULL,
  phone VARCHAR(16) NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  cell_key BIGINT NOT NULL,
  hours JSON NULL,
  hours_key CHAR(24) CHARACTER SET ascii COLLATE ascii_bin NULL,
  status ENUM('visible', 'hidden') NOT NULL DEFAULT 'visible',
  fetched_at DATETIME(3) NOT NULL,
  INDEX shops_by_cell (city_id, status, cell_key, lat, lng, hours_key),
  INDEX shops_by_type_and_cell (city_id, status, type, cell_key, lat, lng, hours_key),
  FOREIGN KEY (city_id) REFERENCES cities (id),
  FOREIGN KEY (district_id) REFERENCES places (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
