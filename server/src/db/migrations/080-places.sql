-- Public map data. `npm run migrate` loads the bundled localities, and `npm run places:import`
-- replaces everything else as a whole, so these tables need no foreign keys.
CREATE SCHEMA places;

-- Mercator, in radians. It keeps angles, so the nearest projected point is the nearest one.
CREATE FUNCTION places.project_point(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS 'SELECT point(radians(lng), asinh(tan(radians(lat))))';

-- Accurate to 1% within 100 km.
CREATE FUNCTION places.estimate_distance_km(
  from_lat double precision, from_lng double precision,
  to_lat double precision, to_lng double precision
) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS 'SELECT 111.2 * (point((from_lng - to_lng) * cos(radians(to_lat)), from_lat) <-> point(0, to_lat))';

CREATE TABLE places.bundled_data (
  version integer PRIMARY KEY
);

CREATE TABLE places.localities (
  -- A GeoNames id, or the negated OpenStreetMap node id of an imported village.
  id bigint PRIMARY KEY,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer NOT NULL,
  -- An estimate of the built-up area: 0.7 km for 2,000 people, 4.5 km for 300,000.
  radius_km double precision NOT NULL
    GENERATED ALWAYS AS (0.045 * population::double precision ^ 0.365) STORED,
  name text NOT NULL,
  county text NOT NULL
);
CREATE INDEX localities_position ON places.localities USING gist (places.project_point(lat, lng));

CREATE TABLE places.locality_names (
  key text COLLATE "C" NOT NULL,
  locality_id bigint NOT NULL,
  is_alias boolean NOT NULL,
  PRIMARY KEY (key, locality_id)
);

-- The nearest centre is often a village even within a city, so this compares the distances to the
-- built-up areas and, within several, how deep the point lies in each.
CREATE FUNCTION places.find_locality(at_lat double precision, at_lng double precision)
RETURNS SETOF places.localities
LANGUAGE sql STABLE PARALLEL SAFE ROWS 1
AS '
  SELECT nearest.*
  FROM (
    SELECT * FROM places.localities
    ORDER BY places.project_point(lat, lng) <-> places.project_point(at_lat, at_lng)
    LIMIT 24
  ) AS nearest,
  LATERAL (
    SELECT places.estimate_distance_km(lat, lng, at_lat, at_lng) - radius_km AS gap_km
  ) AS edge
  ORDER BY CASE WHEN gap_km < 0 THEN gap_km / radius_km ELSE gap_km END
  LIMIT 1
';

CREATE TABLE places.streets (
  id bigserial PRIMARY KEY,
  locality_id bigint NOT NULL,
  -- A point on the street, near its middle.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- In degrees, with the longitude as x.
  bounds box NOT NULL,
  -- Copied from the locality, so that namesakes are ranked without a join.
  population integer NOT NULL,
  name text NOT NULL,
  -- The search keys of the name, and "#id" for each locality that an address on it may name.
  terms tsvector NOT NULL
);
CREATE INDEX streets_terms ON places.streets USING gin (terms) WITH (fastupdate = off);

-- Every search key of a street's name, for correcting typos.
CREATE TABLE places.street_keys (
  key text COLLATE "C" PRIMARY KEY
);

CREATE TABLE places.street_paths (
  street_id bigint NOT NULL,
  bounds box NOT NULL,
  is_major boolean NOT NULL,
  -- An array of [lat, lng] pairs.
  coordinates json NOT NULL
);
CREATE INDEX street_paths_bounds ON places.street_paths USING gist (bounds);

CREATE TABLE places.houses (
  street_id bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  number smallint NOT NULL,
  key text NOT NULL,
  label text NOT NULL
);
CREATE INDEX houses_number ON places.houses (street_id, number);
CREATE INDEX houses_position ON places.houses USING gist (places.project_point(lat, lng));

CREATE TABLE places.return_points (
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  kind text NOT NULL CHECK (kind IN ('machine', 'supermarket')),
  name text NOT NULL
);
CREATE INDEX return_points_position ON places.return_points
  USING gist (places.project_point(lat, lng));
