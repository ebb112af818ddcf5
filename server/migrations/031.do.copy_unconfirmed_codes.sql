UPDATE otp_codes SET previous_code_hash = unconfirmed_code_hash, previous_expires_at = expires_at
WHERE unconfirmed_code_hash IS NOT NULL;
