INSERT IGNORE INTO unlogged_deletions (user_id) SELECT id FROM users WHERE deleted_at IS NOT NULL;
