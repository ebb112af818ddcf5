-- The minutes of the week in which each distinct schedule is open. Shops share rows by hours_key.
CREATE TABLE opening_intervals (
  hours_key CHAR(24) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  start_minute SMALLINT UNSIGNED NOT NULL,
  end_minute SMALLINT UNSIGNED NOT NULL,
  PRIMARY KEY (hours_key, start_minute)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
