-- holiday_hours replaces the weekday's hours on a public holiday. NULL keeps them.
ALTER TABLE shops
  ADD holiday_hours JSON NULL,
  ADD holiday_hours_key CHAR(24) CHARACTER SET ascii COLLATE ascii_bin NULL;
