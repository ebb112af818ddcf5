ALTER TABLE reports
  MODIFY target_type ENUM('worker', 'shop', 'review', 'order', 'deleted_account') NOT NULL;
