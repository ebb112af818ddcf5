-- The index is the translation job's queue: any change to a description makes its row pending.
-- translated_hash is the description_hash that was last translated into every language.
ALTER TABLE worker_profiles
  ADD description_hash VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin
    AS (SHA2(CONCAT(description_lang, ':', description), 256)) STORED,
  ADD translated_hash VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL DEFAULT '',
  ADD translation_retry_at DATETIME(3) NOT NULL DEFAULT '1970-01-01 00:00:00',
  ADD is_translation_pending BOOLEAN AS (translated_hash <> description_hash) STORED,
  ADD INDEX worker_profiles_by_translation (is_translation_pending, translation_retry_at);
