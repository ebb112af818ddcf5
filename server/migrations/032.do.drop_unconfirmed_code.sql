ALTER TABLE otp_codes DROP COLUMN unconfirmed_code_hash;
