-- Keeps each unseen request unseen, and each reminder in its worker's daily count.
INSERT INTO notices (id, user_id, kind, order_id, created_at, seen_at, sms_due_at, reminded_at)
SELECT id, worker_id, 'order_requested', id, created_at,
  IF(state = 'requested', seen_at, updated_at), created_at + INTERVAL 10 MINUTE, reminded_at
FROM orders
WHERE (state = 'requested' AND seen_at IS NULL) OR reminded_at IS NOT NULL
ON DUPLICATE KEY UPDATE notices.id = notices.id;
