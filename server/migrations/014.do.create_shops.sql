-- place_ref identifies the shop in its data source. Only a moderator's decision changes status.
CREATE TABLE shops (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  place_ref VARCHAR(191) NOT NULL UNIQUE,
  name VARCHAR(200) NOT NULL,
  type ENUM(
    'plumbing', 'electrical', 'metal', 'electronics', 'building_materials', 'paint', 'tools'
  ) NOT NULL,
  address VARCHAR(300) NULL,
  phone VARCHAR(16) NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  hours JSON NULL,
  status ENUM('visible', 'hidden') NOT NULL DEFAULT 'visible',
  fetched_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
