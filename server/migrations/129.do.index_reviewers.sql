-- A profile counts its reviewers and review photos from this index alone.
ALTER TABLE reviews ADD INDEX reviews_by_reviewer (worker_id, status, author_id, order_id, photo_id);
