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
const CELL_DEGREES = 0.04;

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

function listOpenOrders({ store, user, query }) {
  const origin = { lat: Number(query.lat), lng: Number(query.lng) };
  const localTime = getLocalTime(store.clock.now());
  return store.orders
    .filter((order) => order.status === 'open' && order.recyclerId !== user.id)
    .map((order) => {
      const pin = { lat: roundCoordinate(order.lat), lng: roundCoordinate(order.lng) };
      return toPublicOrder(order, { localTime, distanceKm: calculateDistanceKm(origin, pin) });
    })
    .filter((order) => order.distanceKm <= Number(query.radiusKm ?? DEFAULT_RADIUS_KM))
    .filter((order) => order.declaredCount >= Number(query.minCount ?? 0))
    .filter((order) => query.availableNow !== 'true' || [null, 'now'].includes(order.availability))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Counts `orders` by grid cell, each cell at the position of its first order. */
function countByCell(orders) {
  const clustersByCell = new Map();
  for (const { lat, lng } of orders) {
    const cell = [lat, lng].map((degrees) => Math.floor(degrees / CELL_DEGREES)).join();
    const cluster = clustersByCell.get(cell) ?? { lat, lng, count: 0, capped: false };
    clustersByCell.set(cell, { ...cluster, count: cluster.count + 1 });
  }
  return [...clustersByCell.values()];
}

/** Matches a part of a label, or a whole label inside a longer address. */
function searchPlaces({ q, precision }) {
  const text = normalizeText(q);
  const places = precision === 'locality' ? LOCALITIES : PLACES;
  const labelMatches = places.filter(({ label }) => normalizeText(label).includes(text));
  if (labelMatches.length > 0) return labelMatches;
  return places.filter(({ label }) => text.includes(normalizeText(label))).reverse();
}

export const mapRoutes = {
  'GET /orders': {
    handle(request) {
      const orders = listOpenOrders(request);
      const { page, nextCursor } = selectPage(orders, request.query.cursor, NEARBY_PAGE_SIZE);
      return { orders: page, nextCursor };
    },
  },

  'GET /orders/clusters': {
    handle(request) {
      const orders = listOpenOrders(request);
      const { page } = selectPage(orders, request.query.cursor, orders.length);
      return { clusters: countByCell(page) };
    },
  },

  'GET /geo/search': { handle: ({ query }) => ({ places: searchPlaces(query) }) },

  'GET /geo/reverse': {
    handle: ({ query }) => ({
      place: findNearest(PLACES, { lat: Number(query.lat), lng: Number(query.lng) }),
    }),
  },

  'POST /geo/area': { handle: ({ body }) => ({ areaText: buildAreaText(body) }) },
};
