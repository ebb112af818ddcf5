-- unconfirmed_code_hash is the code of a resend that timed out at the gateway and may yet arrive.
CREATE TABLE otp_codes (
  phone_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  code_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  unconfirmed_code_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  attempt_count TINYINT UNSIGNED NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  INDEX otp_codes_by_expiry (expires_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
