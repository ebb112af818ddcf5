-- IGNORE skips a second row of one hash and scope, which expires as before.
UPDATE IGNORE suspensions JOIN retained_phones USING (phone_hash)
SET suspensions.user_id = retained_phones.holder_id;
