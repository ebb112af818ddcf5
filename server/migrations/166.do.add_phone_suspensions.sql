ALTER TABLE moderation_decisions
  MODIFY target_type ENUM('worker', 'shop', 'review', 'order', 'user', 'deleted_account') NOT NULL,
  MODIFY action ENUM(
    'dismiss', 'remove_review', 'remove_reply', 'suspend_profile', 'hide_shop', 'require_edit',
    'approve_profile', 'remove_photo', 'remove_reviews', 'suspend_account', 'restore_account',
    'suspend_phone'
  ) NOT NULL;
