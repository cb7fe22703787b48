/** Serves our own localities and imported streets, which the browser's map draws in place of tiles. */
import { selectRows } from '@naveta/server/src/db/query.js';
import express from 'express';

const MAX_LOCALITY_COUNT = 300;
const MAX_PATH_COUNT = 8000;
/** Views taller than these many degrees of latitude get only major streets, and then none. */
const MAX_SPAN_FOR_ALL_STREETS = 0.2;
const MAX_SPAN_FOR_MAJOR_STREETS = 1.5;

const VIEW_SQL = 'box(point($west, $south), point($east, $north))';

const LOCALITIES_SQL = `
  SELECT name, lat, lng, population FROM places.localities
  WHERE point(lng, lat) <@ ${VIEW_SQL}
  ORDER BY population DESC
  LIMIT ${MAX_LOCALITY_COUNT}`;

const STREETS_SQL = `
  SELECT street.name, path.is_major AS major, json_agg(path.coordinates) AS paths
  FROM (
    SELECT * FROM places.street_paths
    WHERE bounds && ${VIEW_SQL} AND (is_major OR $includesMinorStreets)
    ORDER BY is_major DESC, bounds <-> center(${VIEW_SQL})
    LIMIT ${MAX_PATH_COUNT}
  ) AS path
  JOIN places.streets AS street ON street.id = path.street_id
  GROUP BY street.id, path.is_major`;

function parseView(query) {
  const entries = ['south', 'west', 'north', 'east'].map((name) => [
    name,
    Number.parseFloat(query[name]),
  ]);
  return entries.every(([, degrees]) => Math.abs(degrees) <= 360)
    ? Object.fromEntries(entries)
    : null;
}

function listStreets(context, view) {
  const span = Math.abs(view.north - view.south);
  if (span > MAX_SPAN_FOR_MAJOR_STREETS) return [];
  return selectRows(context, STREETS_SQL, {
    ...view,
    includesMinorStreets: span <= MAX_SPAN_FOR_ALL_STREETS,
  });
}

/** Answers `GET /dev/basemap?south&west&north&east` with `{ localities, streets }`. */
export function createBasemapRouter(context) {
  return express.Router().get('/dev/basemap', async (request, response) => {
    const view = parseView(request.query);
    if (!view) {
      const message = 'south, west, north and east must be numbers of degrees.';
      response.status(400).json({ error: { code: 'invalid_request', message } });
      return;
    }
    response.json({
      localities: await selectRows(context, LOCALITIES_SQL, view),
      streets: await listStreets(context, view),
    });
  });
}
