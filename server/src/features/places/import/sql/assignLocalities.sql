-- Decides the locality of every house and path. Look-ups are made once for each cell of a grid of
-- 0.002 degrees, about 200 m, and not once for each house.
CREATE TEMP TABLE located_houses ON COMMIT DROP AS
SELECT staged_houses.*, lat, lng, round(lat * 500) / 500 AS cell_lat, round(lng * 500) / 500 AS cell_lng
FROM staged_houses JOIN centres USING (feature_id);

CREATE TEMP TABLE located_paths ON COMMIT DROP AS
SELECT *, round(lat * 500) / 500 AS cell_lat, round(lng * 500) / 500 AS cell_lng FROM paths;
ANALYZE located_houses, located_paths;

-- A house's own addr:city counts if that locality is near: in villages it often names the commune.
CREATE TEMP TABLE tagged_cells ON COMMIT DROP AS
SELECT tag.*, named.id AS locality_id
FROM (
  SELECT cell_lat, cell_lng, locality_key, count(*) AS house_count
  FROM located_houses
  WHERE locality_key IS NOT NULL
  GROUP BY cell_lat, cell_lng, locality_key
) AS tag,
LATERAL (
  SELECT id
  FROM places.locality_names JOIN places.localities ON id = locality_id
  WHERE key = tag.locality_key
    AND places.estimate_distance_km(lat, lng, cell_lat, cell_lng) < 1.5 * radius_km + 2
  ORDER BY places.estimate_distance_km(lat, lng, cell_lat, cell_lng)
  LIMIT 1
) AS named;
CREATE INDEX ON tagged_cells USING gist (point(cell_lng, cell_lat));
ANALYZE tagged_cells;

-- Everything else follows the tagged houses within about 400 m, or else the localities' sizes.
CREATE TEMP TABLE cells ON COMMIT DROP AS
SELECT cell_lat, cell_lng, coalesce(
  (
    SELECT locality_id
    FROM tagged_cells AS tagged
    WHERE point(tagged.cell_lng, tagged.cell_lat) <@ circle(point(cell.cell_lng, cell.cell_lat), 0.0045)
    GROUP BY locality_id
    ORDER BY sum(house_count) DESC, locality_id
    LIMIT 1
  ),
  (SELECT id FROM places.find_locality(cell_lat, cell_lng))
) AS locality_id
FROM (
  SELECT cell_lat, cell_lng FROM located_houses UNION SELECT cell_lat, cell_lng FROM located_paths
) AS cell;
ANALYZE cells;
