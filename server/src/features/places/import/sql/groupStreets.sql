-- Groups houses and paths into streets: one for each name in each locality.

-- Houses often shorten their street's name: "Pestalozzi" for "Strada Johann Heinrich Pestalozzi".
-- Such a house takes the name of the nearby road that has all of its words, or the reverse.
CREATE TEMP TABLE house_streets ON COMMIT DROP AS
SELECT tag.cell_lat, tag.cell_lng, tag.street_key AS tagged_key,
  coalesce(road.street_key, tag.street_key) AS street_key,
  coalesce(road.street_name, tag.street_name) AS street_name,
  coalesce(road.index_keys, tag.index_keys) AS index_keys
FROM (
  SELECT DISTINCT ON (cell_lat, cell_lng, street_key)
    cell_lat, cell_lng, street_key, street_name, street_type, major_keys, index_keys
  FROM located_houses
) AS tag
LEFT JOIN LATERAL (
  SELECT path.street_key, path.street_name, path.index_keys
  FROM paths AS path
  WHERE path.bounds && (box '(-0.005, -0.004), (0.005, 0.004)' + point(tag.cell_lng, tag.cell_lat))
    AND path.major_keys && tag.major_keys
    AND (path.major_keys @> tag.major_keys OR path.major_keys <@ tag.major_keys)
    AND (path.street_type = tag.street_type) IS NOT FALSE
  ORDER BY path.street_key = tag.street_key DESC, path.major_keys = tag.major_keys DESC,
    path.bounds <-> point(tag.cell_lng, tag.cell_lat)
  LIMIT 1
) AS road ON true;
ANALYZE house_streets;

CREATE TEMP TABLE street_houses ON COMMIT DROP AS
SELECT street.street_key, street.street_name, street.index_keys,
  coalesce(tagged.locality_id, cell.locality_id) AS locality_id,
  house.lat, house.lng, house.number, house.key, house.label
FROM located_houses AS house
JOIN cells AS cell USING (cell_lat, cell_lng)
LEFT JOIN tagged_cells AS tagged USING (cell_lat, cell_lng, locality_key)
JOIN house_streets AS street USING (cell_lat, cell_lng)
WHERE street.tagged_key = house.street_key;

CREATE TEMP TABLE street_roads ON COMMIT DROP AS
SELECT path.*, cell.locality_id FROM located_paths AS path JOIN cells AS cell USING (cell_lat, cell_lng);
ANALYZE street_houses, street_roads;

-- A street takes its name and point from its most central path or, with no path, house.
CREATE TEMP TABLE new_streets ON COMMIT DROP AS
SELECT nextval('places.streets_id_seq') AS id, street.*
FROM (
  SELECT DISTINCT ON (street_key, locality_id)
    street_key, locality_id, street_name, index_keys, lat, lng,
    box(
      point(min((bounds[1])[0]) OVER street, min((bounds[1])[1]) OVER street),
      point(max((bounds[0])[0]) OVER street, max((bounds[0])[1]) OVER street)
    ) AS bounds
  FROM (
    SELECT street_key, locality_id, street_name, index_keys, lat, lng, bounds, true AS is_road
    FROM street_roads
    UNION ALL
    SELECT street_key, locality_id, street_name, index_keys, lat, lng, box(point(lng, lat)), false
    FROM street_houses
  ) AS part
  WINDOW street AS (PARTITION BY street_key, locality_id)
  ORDER BY street_key, locality_id, is_road DESC,
    point(lng, lat) <-> point(avg(lng) OVER street, avg(lat) OVER street)
) AS street;
ANALYZE new_streets;
