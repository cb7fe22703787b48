-- DELETE, unlike TRUNCATE, lets a running server read the old rows until the import commits.
DELETE FROM places.houses;
DELETE FROM places.street_paths;
DELETE FROM places.street_keys;
DELETE FROM places.streets;
DELETE FROM places.return_points;

-- Borders are estimates, so a street is also found under the nearest centre and any town around it.
INSERT INTO places.streets (id, locality_id, name, lat, lng, bounds, population, terms)
SELECT street.id, locality_id, street_name, street.lat, street.lng, bounds, locality.population,
  array_to_tsvector(index_keys || ('#' || locality_id) || ARRAY(
    SELECT '#' || id
    FROM (
      SELECT id, radius_km, distance_km, min(distance_km) OVER () AS min_distance_km
      FROM (
        SELECT id, radius_km, places.estimate_distance_km(lat, lng, street.lat, street.lng) AS distance_km
        FROM places.localities
        ORDER BY places.project_point(lat, lng) <-> places.project_point(street.lat, street.lng)
        LIMIT 24
      ) AS nearby
    ) AS adjacent
    WHERE distance_km = min_distance_km OR distance_km < 1.5 * radius_km
  ))
FROM new_streets AS street
JOIN places.localities AS locality ON locality.id = locality_id
ORDER BY street.id;

INSERT INTO places.street_keys SELECT DISTINCT unnest(index_keys) FROM new_streets;

INSERT INTO places.street_paths (street_id, bounds, is_major, coordinates)
SELECT street.id, road.bounds, is_major, coordinates
FROM street_roads AS road
JOIN new_streets AS street USING (street_key, locality_id)
WHERE is_drawn AND vertex_count > 1;

-- The shops of a mall repeat its address, so features within about 10 m of each other are merged.
INSERT INTO places.houses (street_id, number, key, label, lat, lng)
SELECT DISTINCT ON (street.id, number, key, round(house.lat * 1e4), round(house.lng * 1e4))
  street.id, number, key, label, house.lat, house.lng
FROM street_houses AS house
JOIN new_streets AS street USING (street_key, locality_id);

INSERT INTO places.return_points (kind, name, lat, lng)
SELECT DISTINCT kind, name, lat, lng FROM staged_return_points JOIN centres USING (feature_id);
