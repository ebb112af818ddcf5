-- A suspension with a phone_hash names no account, so each such hash gets an anonymous one.
INSERT IGNORE INTO users (id, ui_lang, created_at, deleted_at)
SELECT CONCAT('00000000-0000-4000-8000-', LPAD(MIN(id), 12, '0')), 'uz',
  MAX(expires_at) - INTERVAL 365 DAY, MAX(expires_at) - INTERVAL 365 DAY
FROM suspensions WHERE phone_hash IS NOT NULL GROUP BY phone_hash;
