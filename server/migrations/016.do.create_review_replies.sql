-- The reviewed worker's one public reply.
CREATE TABLE review_replies (
  review_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  text VARCHAR(500) NOT NULL,
  status ENUM('visible', 'removed') NOT NULL DEFAULT 'visible',
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (review_id) REFERENCES reviews (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
