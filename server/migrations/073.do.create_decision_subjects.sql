-- The people whom a decision affects, each with the review that it concerns, if any. user_id is
-- NULL once that account is deleted.
CREATE TABLE decision_subjects (
  id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
  decision_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  review_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  FOREIGN KEY (decision_id) REFERENCES moderation_decisions (id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
