-- requested_flag is NULL outside the state 'requested', so the unique key binds that state only.
-- repeated_at is the last time that the client recorded the same request again. seen_at and
-- reminded_at decide whether the worker gets a reminder SMS.
CREATE TABLE orders (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  client_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  trade ENUM(
    'plumber', 'electrician', 'welder', 'air_conditioning', 'carpenter',
    'painter', 'appliance', 'general_laborer', 'day_laborer'
  ) NOT NULL,
  note VARCHAR(500) NOT NULL,
  state ENUM('requested', 'accepted', 'declined', 'completed', 'reviewed', 'cancelled') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  accepted_at DATETIME(3) NULL,
  completed_at DATETIME(3) NULL,
  repeated_at DATETIME(3) NULL,
  seen_at DATETIME(3) NULL,
  reminded_at DATETIME(3) NULL,
  requested_flag BOOLEAN AS (IF(state = 'requested', TRUE, NULL)) STORED,
  UNIQUE KEY one_requested_order (client_id, worker_id, trade, requested_flag),
  INDEX orders_by_client (client_id, state, updated_at),
  INDEX orders_by_worker (worker_id, state, updated_at),
  INDEX orders_by_acceptance (worker_id, state, accepted_at, completed_at),
  INDEX orders_by_request_time (requested_flag, created_at),
  INDEX orders_by_reminder (worker_id, reminded_at),
  FOREIGN KEY (client_id) REFERENCES users (id),
  FOREIGN KEY (worker_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
