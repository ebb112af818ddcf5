-- The parties of the target: a profile's owner, or the client and the worker of a review or an order.
-- They have no foreign keys, so resolving a report takes no lock on them.
ALTER TABLE reports
  ADD client_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD worker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD INDEX reports_by_client (client_id, open_flag, created_at, reporter_id),
  ADD INDEX reports_by_worker (worker_id, open_flag, created_at, reporter_id);
