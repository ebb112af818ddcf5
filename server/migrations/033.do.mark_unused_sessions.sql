-- is_used is false from sign-in until the first request that carries the token.
ALTER TABLE sessions ADD COLUMN is_used BOOLEAN NOT NULL DEFAULT TRUE;
