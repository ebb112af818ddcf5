-- author_id and photo_id become NULL when the author deletes their account.
CREATE TABLE reviews (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  order_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  author_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  stars TINYINT UNSIGNED NOT NULL,
  comment VARCHAR(1000) NOT NULL,
  photo_id CHAR(32) CHARACTER SET ascii COLLATE ascii_bin NULL UNIQUE,
  photo_captured_at DATETIME(3) NULL,
  status ENUM('visible', 'removed') NOT NULL DEFAULT 'visible',
  created_at DATETIME(3) NOT NULL,
  INDEX reviews_by_worker (worker_id, status, created_at),
  INDEX reviews_by_stars (worker_id, status, stars),
  FOREIGN KEY (order_id) REFERENCES orders (id),
  FOREIGN KEY (author_id) REFERENCES users (id),
  FOREIGN KEY (worker_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
