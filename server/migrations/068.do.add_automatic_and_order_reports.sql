-- The server's own report has an automatic_rule and no reporter_id.
ALTER TABLE reports
  MODIFY reporter_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  MODIFY target_type ENUM('worker', 'shop', 'review', 'order') NOT NULL,
  ADD automatic_rule ENUM('repeat_client', 'new_accounts', 'returning_account') NULL,
  ADD UNIQUE KEY one_open_automatic_report (target_id, automatic_rule, open_flag);
