-- 'work' is a photo that a worker took of their own work, for their profile.
ALTER TABLE photos MODIFY purpose ENUM('profile', 'review', 'work') NOT NULL;
