import {
  DEFAULT_RADIUS_KM,
  NEARBY_PAGE_SIZE,
  calculateDistanceKm,
  getLocalTime,
  roundCoordinate,
  toPublicOrder,
} from '@naveta/rules';

import { selectPage } from '../store.js';

export const SAMPLE_PLACE = {
  label: 'Strada Lipscani 21, București',
  areaText: 'Strada Lipscani, București',
  lat: 44.43172,
  lng: 26.09934,
  precision: 'house',
};

const LOCALITIES = [
  { label: 'București', areaText: 'București', lat: 44.4323, lng: 26.1063, precision: 'locality' },
  { label: 'Iași', areaText: 'Iași', lat: 47.1667, lng: 27.6, precision: 'locality' },
];
const PLACES = [...LOCALITIES, SAMPLE_PLACE];

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function findNearest(places, point) {
  const compareDistances = (first, second) =>
    calculateDistanceKm(point, first) - calculateDistanceKm(point, second);
  return [...places].sort(compareDistances)[0];
}

/** The text before the first digit or comma, and the nearest locality. */
export function buildAreaText({ addressText, lat, lng }) {
  const street = addressText.split(/[\d,]/)[0].trim();
  return [street, findNearest(LOCALITIES, { lat, lng }).label].filter(Boolean).join(', ');
}

export const mapRoutes = {
  'GET /orders': {
    handle({ store, user, query }) {
      const origin = { lat: Number(query.lat), lng: Number(query.lng) };
      const localTime = getLocalTime(store.clock.now());
      const orders = store.orders
        .filter((order) => order.status === 'open' && order.recyclerId !== user.id)
        .map((order) => {
          const pin = { lat: roundCoordinate(order.lat), lng: roundCoordinate(order.lng) };
          return toPublicOrder(order, { localTime, distanceKm: calculateDistanceKm(origin, pin) });
        })
        .filter((order) => order.distanceKm <= Number(query.radiusKm ?? DEFAULT_RADIUS_KM))
        .filter((order) => order.declaredCount >= Number(query.minCount ?? 0))
        .filter(
          (order) => query.availableNow !== 'true' || [null, 'now'].includes(order.availability),
        )
        .sort((first, second) => first.distanceKm - second.distanceKm);
      const { page, nextCursor } = selectPage(orders, query.cursor, NEARBY_PAGE_SIZE);
      return { orders: page, nextCursor };
    },
  },

  'GET /orders/clusters': { handle: () => ({ clusters: [] }) },

  'GET /geo/search': {
    handle: ({ query }) => ({
      places: PLACES.filter(({ label }) => normalizeText(label).includes(normalizeText(query.q))),
    }),
  },

  'GET /geo/reverse': {
    handle: ({ query }) => ({
      place: findNearest(PLACES, { lat: Number(query.lat), lng: Number(query.lng) }),
    }),
  },

  'POST /geo/area': { handle: ({ body }) => ({ areaText: buildAreaText(body) }) },
};
