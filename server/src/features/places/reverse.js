import { calculateDistanceKm, toRadians } from '@naveta/rules';

import { selectRow, selectRows } from '../../db/query.js';
import { toPlace } from './formatPlace.js';
import { isNearLocality } from './localities/extent.js';
import { findLocalityAt, LOCALITY_SQL } from './localities/queries.js';

const MAX_HOUSE_DISTANCE_KM = 0.04;
const MAX_STREET_DISTANCE_KM = 0.15;
const MAX_LOCALITY_DISTANCE_KM = 15;

const NEAREST_HOUSE_SQL = `
  SELECT house.label, house.lat, house.lng, street.name AS "streetName", ${LOCALITY_SQL}
  FROM (
    SELECT * FROM places.houses
    ORDER BY places.project_point(lat, lng) <-> places.project_point($lat, $lng)
    LIMIT 1
  ) AS house
  JOIN places.streets AS street ON street.id = house.street_id
  JOIN places.localities AS locality ON locality.id = street.locality_id`;

// The box covers MAX_STREET_DISTANCE_KM anywhere in Romania.
const NEARBY_PATHS_SQL = `
  SELECT path.coordinates, street.name AS "streetName", ${LOCALITY_SQL}
  FROM places.street_paths AS path
  JOIN places.streets AS street ON street.id = path.street_id
  JOIN places.localities AS locality ON locality.id = street.locality_id
  WHERE path.bounds && (box '(-0.0021, -0.0014), (0.0021, 0.0014)' + point($lng, $lat))`;

function projectOntoSegment(position, [startLat, startLng], [endLat, endLng]) {
  const lngWeight = Math.cos(toRadians(position.lat)) ** 2;
  const latSpan = endLat - startLat;
  const lngSpan = endLng - startLng;
  const dotProduct =
    (position.lat - startLat) * latSpan + (position.lng - startLng) * lngSpan * lngWeight;
  const squaredLength = latSpan ** 2 + lngSpan ** 2 * lngWeight;
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(dotProduct / squaredLength, 0), 1);
  return { lat: startLat + fraction * latSpan, lng: startLng + fraction * lngSpan };
}

async function findHouseAt(context, position) {
  const house = await selectRow(context, NEAREST_HOUSE_SQL, position);
  if (!house || calculateDistanceKm(house, position) > MAX_HOUSE_DISTANCE_KM) return null;
  const { locality, streetName, label } = house;
  return { locality, streetName, houseLabel: label, point: house };
}

async function findStreetAt(context, position) {
  const paths = await selectRows(context, NEARBY_PATHS_SQL, position);
  const [nearest = null] = paths
    .flatMap(({ coordinates, streetName, locality }) =>
      coordinates.slice(1).map((end, index) => {
        const point = projectOntoSegment(position, coordinates[index], end);
        return { locality, streetName, point, distanceKm: calculateDistanceKm(point, position) };
      }),
    )
    .filter(({ distanceKm }) => distanceKm <= MAX_STREET_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest;
}

/** Returns the nearest house, else street, else locality, as the argument of `toPlace`. */
export async function findAddressAt(context, { lat, lng }) {
  const position = { lat, lng };
  const address = (await findHouseAt(context, position)) ?? (await findStreetAt(context, position));
  return address ?? { locality: await findLocalityAt(context, position) };
}

/** Returns the place at `position`, or null where nothing is known. */
export async function findPlaceAt(context, position) {
  const address = await findAddressAt(context, position);
  const isKnown =
    address.point || isNearLocality(address.locality, position, MAX_LOCALITY_DISTANCE_KM);
  return isKnown ? toPlace(address) : null;
}
