-- The address, its point and its district are NULL once the order is no longer open.
-- cancelled_by is the party whose action, suspension or deletion cancelled the order.
ALTER TABLE orders
  ADD address VARCHAR(200) NULL,
  ADD address_lat DOUBLE NULL,
  ADD address_lng DOUBLE NULL,
  ADD district_id VARCHAR(64) NULL,
  ADD cancelled_by ENUM('client', 'worker') NULL,
  ADD cancellation_reason ENUM(
    'not_needed', 'no_show', 'unfinished', 'withdrawn', 'client_unreachable',
    'suspension', 'deletion', 'block'
  ) NULL,
  ADD completion_requested_at DATETIME(3) NULL,
  ADD INDEX orders_by_parties (client_id, worker_id, created_at),
  ADD INDEX orders_by_outcome (
    worker_id, state, accepted_at, completed_at, cancellation_reason, cancelled_by
  ),
  DROP INDEX one_requested_order,
  DROP INDEX orders_by_acceptance,
  DROP INDEX orders_by_request_time,
  DROP INDEX orders_by_reminder,
  DROP requested_flag,
  DROP seen_at,
  DROP reminded_at;
