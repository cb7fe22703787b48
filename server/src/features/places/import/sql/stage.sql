-- Temporary tables for one import. They are dropped with its transaction, however that ends.
SET LOCAL work_mem = '64MB';
-- Compiling the plans of the following steps takes longer than it saves.
SET LOCAL jit = off;

-- Coordinates are in units of 1e-7 degrees.
CREATE TEMP TABLE staged_nodes (id bigint, lat integer, lng integer) ON COMMIT DROP;

-- Two opposite nodes of every way, which is enough to locate a building mapped as a relation.
CREATE TEMP TABLE staged_ways (id bigint, first_node_id bigint, middle_node_id bigint) ON COMMIT DROP;

CREATE TEMP TABLE staged_geometries (
  feature_id bigint, node_ids bigint[], way_ids bigint[]
) ON COMMIT DROP;

CREATE TEMP TABLE staged_roads (
  feature_id bigint,
  street_name text, street_type text, street_key text COLLATE "C", major_keys text[], index_keys text[],
  is_major boolean, is_drawn boolean
) ON COMMIT DROP;

CREATE TEMP TABLE staged_houses (
  feature_id bigint,
  street_name text, street_type text, street_key text COLLATE "C", major_keys text[], index_keys text[],
  locality_key text COLLATE "C", number smallint, key text, label text
) ON COMMIT DROP;

CREATE TEMP TABLE staged_villages (
  feature_id bigint, id bigint, name text, keys text[], county text, population integer
) ON COMMIT DROP;

CREATE TEMP TABLE staged_return_points (feature_id bigint, kind text, name text) ON COMMIT DROP;
