import { MAX_CLAIMED_ORDERS, calculateAvailable, suggestOrders } from '@naveta/rules';

import { mapRoutes } from './map.js';

export const runRoutes = {
  'GET /runs/suggestion': {
    handle({ store, user, query }) {
      const claims = store.orders.filter(
        ({ collectorId, status }) => collectorId === user.id && status === 'claimed',
      );
      if (claims.length >= MAX_CLAIMED_ORDERS) return { orders: [], emptyReason: 'no_free_slots' };

      const candidates = mapRoutes['GET /orders']
        .handle({ store, user, query: { ...query, availableNow: 'true' } })
        .orders.filter(({ id }) => !query.skip?.includes(id));
      if (candidates.length === 0) return { orders: [], emptyReason: 'no_orders' };

      const origin = { lat: Number(query.lat), lng: Number(query.lng) };
      const availableBani = calculateAvailable(user);
      const orders = suggestOrders({ origin, claims, candidates, availableBani });
      return { orders, emptyReason: orders.length === 0 ? 'insufficient_funds' : null };
    },
  },

  'GET /runs/return-point': { handle: () => ({ returnPoint: null }) },
};
