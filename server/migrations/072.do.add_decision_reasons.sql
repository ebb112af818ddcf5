-- previous_status is the status of the worker's profile that an undo restores.
ALTER TABLE moderation_decisions
  MODIFY target_type ENUM('worker', 'shop', 'review', 'order', 'user') NOT NULL,
  MODIFY action ENUM(
    'dismiss', 'remove_review', 'remove_reply', 'suspend_profile', 'hide_shop', 'require_edit',
    'approve_profile', 'remove_photo', 'remove_reviews', 'suspend_account', 'restore_account'
  ) NOT NULL,
  ADD reason ENUM('fake', 'abusive', 'wrong_info', 'spam', 'other') NOT NULL DEFAULT 'other',
  ADD comment VARCHAR(500) NULL,
  ADD photo_id CHAR(32) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD previous_status ENUM('active', 'suspended', 'edit_required', 'pending_approval') NULL;
