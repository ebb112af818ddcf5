INSERT INTO decision_subjects (decision_id, user_id, review_id)
SELECT decisions.id,
  IF(decisions.action = 'remove_review', reviews.author_id, COALESCE(reviews.worker_id, profile.user_id)),
  reviews.id
FROM moderation_decisions AS decisions
LEFT JOIN reviews ON reviews.id = decisions.target_id
LEFT JOIN worker_profiles AS profile ON profile.user_id = decisions.target_id
LEFT JOIN decision_subjects AS copied ON copied.decision_id = decisions.id
WHERE decisions.action IN ('remove_review', 'remove_reply', 'suspend_profile') AND copied.id IS NULL;
