INSERT IGNORE INTO retained_phones (user_id, phone_hash, holder_id, expires_at)
SELECT user_id, phone_hash, user_id, expires_at FROM (
  SELECT CONCAT('00000000-0000-4000-8000-', LPAD(MIN(id), 12, '0')) AS user_id, phone_hash,
    MAX(expires_at) AS expires_at
  FROM suspensions WHERE phone_hash IS NOT NULL GROUP BY phone_hash
) AS phones;
