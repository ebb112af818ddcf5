-- previous_code_hash is the code before the latest request, whose SMS may arrive late.
-- session_seed is set once a code has opened a session, and derives that session's token.
ALTER TABLE otp_codes
  ADD COLUMN previous_expires_at DATETIME(3) NULL,
  ADD COLUMN session_seed CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  ADD COLUMN previous_code_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL;
