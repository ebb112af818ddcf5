UPDATE reports
LEFT JOIN reviews ON reviews.id = reports.target_id
LEFT JOIN orders ON orders.id = reports.target_id
SET reports.client_id = COALESCE(reviews.author_id, orders.client_id),
  reports.worker_id = IF(
    reports.target_type = 'worker', reports.target_id, COALESCE(reviews.worker_id, orders.worker_id)
  );
