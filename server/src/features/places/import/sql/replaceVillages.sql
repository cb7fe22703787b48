-- Replaces the imported villages with those of the extract that the bundled data lacks.
DELETE FROM places.locality_names WHERE locality_id < 0;
DELETE FROM places.localities WHERE id < 0;

CREATE TEMP TABLE new_villages ON COMMIT DROP AS
SELECT DISTINCT ON (village.id) village.id, village.name, village.keys, village.population,
  centre.lat, centre.lng,
  coalesce(village.county, (SELECT county FROM places.find_locality(centre.lat, centre.lng))) AS county
FROM staged_villages AS village
JOIN centres AS centre USING (feature_id)
WHERE NOT EXISTS (
  SELECT FROM places.locality_names
  JOIN places.localities AS known ON known.id = locality_id
  WHERE key = ANY(village.keys)
    AND places.estimate_distance_km(known.lat, known.lng, centre.lat, centre.lng) < known.radius_km + 4
);

INSERT INTO places.localities (id, name, county, population, lat, lng)
SELECT id, name, county, population, lat, lng FROM new_villages;

INSERT INTO places.locality_names (key, locality_id, is_alias)
SELECT unnest(keys), id, false FROM new_villages;
