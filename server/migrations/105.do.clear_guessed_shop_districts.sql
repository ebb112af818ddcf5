-- An Overpass export has no districts, so these were copied from the nearest address.
UPDATE shops SET district_id = NULL WHERE place_ref LIKE 'osm:%';
