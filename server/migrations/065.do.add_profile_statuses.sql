-- Only an 'active' profile is visible to other users.
ALTER TABLE worker_profiles MODIFY status
  ENUM('active', 'suspended', 'edit_required', 'pending_approval') NOT NULL DEFAULT 'active';
