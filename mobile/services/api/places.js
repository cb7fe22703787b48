import { roundCoordinate } from '@naveta/rules';

/** Resolves with the places that match `text`, best first. Those around `near` rank higher. */
export async function searchPlaces(client, { text, near, precision, signal }) {
  const bias = near && { lat: roundCoordinate(near.lat), lng: roundCoordinate(near.lng) };
  const params = { q: text, precision, ...bias };
  const { places } = await client.get('/geo/search', { params, signal });
  return places;
}

export async function fetchPlaceAt(client, { lat, lng }) {
  const { place } = await client.get('/geo/reverse', { params: { lat, lng } });
  return place;
}

export async function fetchAreaText(client, { addressText, lat, lng, signal }) {
  const { areaText } = await client.post('/geo/area', { addressText, lat, lng }, { signal });
  return areaText;
}
