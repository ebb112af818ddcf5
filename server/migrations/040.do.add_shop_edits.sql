-- edited_fields lists what a moderator has set. An import leaves those fields as they are.
ALTER TABLE shops
  ADD COLUMN edited_fields JSON NOT NULL DEFAULT (JSON_ARRAY()),
  MODIFY COLUMN status ENUM('visible', 'hidden', 'closed') NOT NULL DEFAULT 'visible';
