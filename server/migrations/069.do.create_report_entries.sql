-- One row for each time that a report was sent, with a snapshot of what the reporter saw.
-- The purge keeps the files of snapshot_photo_id, and photo_token names them for moderators.
-- review_count is the figure that triggered an automatic report.
CREATE TABLE report_entries (
  sequence_number BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
  report_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  reason ENUM('fake', 'abusive', 'wrong_info', 'spam', 'other') NOT NULL,
  text VARCHAR(500) NULL,
  subject ENUM('review', 'reply', 'photo', 'client', 'worker') NULL,
  review_count INT UNSIGNED NULL,
  snapshot_name VARCHAR(200) NULL,
  snapshot_text VARCHAR(2000) NULL,
  snapshot_photo_id CHAR(32) CHARACTER SET ascii COLLATE ascii_bin NULL,
  photo_token CHAR(32) CHARACTER SET ascii COLLATE ascii_bin NULL UNIQUE,
  created_at DATETIME(3) NOT NULL,
  INDEX report_entries_by_photo (snapshot_photo_id),
  FOREIGN KEY (report_id) REFERENCES reports (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
