-- shop_id is null for a new shop, which gets the suggestion's id when it is applied.
-- applied_changes and previous_shop are set while the suggestion is applied, for its undo.
CREATE TABLE shop_suggestions (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  author_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  shop_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  changes JSON NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_direct_edit BOOLEAN NOT NULL,
  state ENUM('open', 'applied', 'rejected', 'undone') NOT NULL DEFAULT 'open',
  applied_changes JSON NULL,
  previous_shop JSON NULL,
  created_at DATETIME(3) NOT NULL,
  decided_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  decided_at DATETIME(3) NULL,
  undone_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  undone_at DATETIME(3) NULL,
  INDEX shop_suggestions_by_decision (decided_at, created_at),
  INDEX shop_suggestions_by_author (author_id, request_hash),
  FOREIGN KEY (author_id) REFERENCES users (id),
  FOREIGN KEY (shop_id) REFERENCES shops (id) ON DELETE CASCADE,
  FOREIGN KEY (decided_by) REFERENCES users (id),
  FOREIGN KEY (undone_by) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
