-- Gives each feature its coordinates. Nodes that the extract cuts off drop out of the joins.
ANALYZE staged_nodes, staged_ways, staged_geometries, staged_roads, staged_houses;

CREATE TEMP TABLE members ON COMMIT DROP AS
SELECT feature_id, node_id, node_index
FROM staged_geometries, unnest(node_ids) WITH ORDINALITY AS member (node_id, node_index)
UNION ALL
SELECT feature_id, unnest(ARRAY[first_node_id, middle_node_id]), 0
FROM (
  SELECT feature_id, unnest(way_ids) AS id FROM staged_geometries WHERE way_ids IS NOT NULL
) AS outer_way
JOIN staged_ways USING (id);
ANALYZE members;

CREATE TEMP TABLE vertices ON COMMIT DROP AS
SELECT DISTINCT feature_id, node_index, lat / 1e7::float8 AS lat, lng / 1e7::float8 AS lng
FROM members JOIN staged_nodes ON staged_nodes.id = members.node_id;

CREATE TEMP TABLE centres ON COMMIT DROP AS
SELECT feature_id, (min(lat) + max(lat)) / 2 AS lat, (min(lng) + max(lng)) / 2 AS lng
FROM vertices
GROUP BY feature_id;
ANALYZE vertices, centres;

-- A path is a run of consecutive nodes, so that no line is drawn across a cut-off part of a way.
CREATE TEMP TABLE paths ON COMMIT DROP AS
SELECT staged_roads.*, run.bounds, run.coordinates, run.vertex_count,
  (lats[(vertex_count + 1) / 2] + lats[vertex_count / 2 + 1]) / 2 AS lat,
  (lngs[(vertex_count + 1) / 2] + lngs[vertex_count / 2 + 1]) / 2 AS lng
FROM (
  SELECT feature_id,
    count(*)::integer AS vertex_count,
    box(point(min(lng), min(lat)), point(max(lng), max(lat))) AS bounds,
    array_agg(lat ORDER BY node_index) AS lats,
    array_agg(lng ORDER BY node_index) AS lngs,
    to_json(array_agg(ARRAY[lat, lng] ORDER BY node_index)) AS coordinates
  FROM (
    SELECT *, node_index - row_number() OVER (PARTITION BY feature_id ORDER BY node_index) AS run_id
    FROM vertices
    WHERE feature_id IN (SELECT feature_id FROM staged_roads)
  ) AS road_vertex
  GROUP BY feature_id, run_id
) AS run
JOIN staged_roads USING (feature_id);
CREATE INDEX ON paths USING gist (bounds);
ANALYZE paths;
