UPDATE worker_search_entries AS entries
JOIN worker_profiles AS profile ON profile.user_id = entries.worker_id
JOIN users ON users.id = entries.worker_id
SET entries.display_name = users.display_name,
  entries.phone = IF(profile.show_phone, users.phone, NULL),
  entries.photo_id = profile.photo_id,
  entries.trades = profile.trades,
  entries.job_photo_ids = profile.job_photo_ids,
  entries.price_from = profile.price_from,
  entries.working_hours = profile.working_hours;
