-- A suspension now stays with the holder in retained_phones.
ALTER TABLE suspensions DROP COLUMN phone_hash;
