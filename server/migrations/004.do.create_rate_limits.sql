-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED NULL,
  INDEX rate_limits_by_expiry (expire)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
