-- The alphabet in which the user reads Uzbek.
ALTER TABLE users ADD COLUMN ui_script ENUM('latin', 'cyrillic') NOT NULL DEFAULT 'latin';
