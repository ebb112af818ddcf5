-- A deleted account keeps its row, without phone and display_name, so orders keep their references.
CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  phone VARCHAR(16) NULL UNIQUE,
  display_name VARCHAR(40) NULL,
  ui_lang ENUM('uz', 'ru', 'en') NOT NULL,
  role ENUM('user', 'moderator') NOT NULL DEFAULT 'user',
  notifications_enabled BOOLEAN NOT NULL DEFAULT TRUE,
  created_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3) NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
