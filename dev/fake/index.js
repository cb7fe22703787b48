import { TRANSITIONS } from '@naveta/rules';

import { createNetwork } from './network.js';
import { applyTransition, getOrder, insertOrder } from './orderRecords.js';
import { createRouter } from './router.js';
import { accountRoutes } from './routes/account.js';
import { doorRoutes } from './routes/door.js';
import { SAMPLE_PLACE, mapRoutes } from './routes/map.js';
import { notificationRoutes } from './routes/notifications.js';
import { orderRoutes } from './routes/orders.js';
import { progressRoutes } from './routes/progress.js';
import { walletRoutes } from './routes/wallet.js';
import { createStore, findUser, insertUser, issueToken, writeLedgerEvent } from './store.js';

const ROUTES = {
  ...accountRoutes,
  ...doorRoutes,
  ...mapRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...progressRoutes,
  ...walletRoutes,
};

/**
 * Creates an in-memory fake of the API. Pass its `adapter` to axios. The set-up methods are
 * synchronous, skip the preconditions of a request, and return live records.
 */
export function createFakeBackend({ clock = { now: () => new Date() } } = {}) {
  const store = createStore(clock);
  const routes = { ...ROUTES };
  const handleRequest = createRouter(store, routes);

  /** Credits exactly `amountBani`, as one deposit row with no fee. */
  function addFunds(user, amountBani) {
    const entry = {
      userId: user.id,
      type: 'deposit',
      amountBani,
      account: 'balance',
      status: 'done',
    };
    writeLedgerEvent(store, { kind: 'deposit', entries: [entry] });
  }

  return {
    ...createNetwork(handleRequest),
    store,
    addFunds,

    /** Creates a signed-in user from any User fields. The record also holds its `token`. */
    createUser({ balanceBani = 0, ...fields } = {}) {
      const user = insertUser(store, {
        displayName: 'Ana Pop',
        email: `user${store.users.length + 1}@example.com`,
        activeRole: 'recycler',
        ...fields,
      });
      user.token = issueToken(store, user);
      if (balanceBani > 0) addFunds(user, balanceBani);
      return user;
    },

    /** Creates an open order of 40 bottles in Bucharest. `fields` replace any stored field. */
    createOrder(recycler, fields = {}) {
      const { label: addressText, areaText, lat, lng } = SAMPLE_PLACE;
      const defaults = { declaredCount: 40, addressText, areaText, lat, lng };
      return insertOrder(store, findUser(store, recycler.id), { ...defaults, ...fields });
    },

    /** Applies any `action` of the transition table. Only 'claim' needs `collector`. */
    transitionOrder({ id }, action, { collector, count, reason } = {}) {
      const order = getOrder(store, id);
      const actorIds = {
        stranger: collector?.id,
        collector: order.collectorId,
        recycler: order.recyclerId,
      };
      const actorId = actorIds[TRANSITIONS[action].actor];
      return applyTransition(store, order, action, { actorId, count, reason });
    },

    /** Sends a request as `user`, past the network switches. Resolves with `{ status, data }`. */
    sendRequest(user, method, path, body = {}) {
      const headers = { authorization: `Bearer ${user.token}` };
      return handleRequest({ method, path, query: {}, body, headers });
    },

    /**
     * Answers `routeKey` with what `handle(request)` returns, or with the RuleError that it throws.
     * Returns a function that restores the route.
     */
    overrideRoute(routeKey, handle) {
      const original = ROUTES[routeKey];
      routes[routeKey] = { status: original?.status, isPublic: original?.isPublic, handle };
      return function restoreRoute() {
        if (original) routes[routeKey] = original;
        else delete routes[routeKey];
      };
    },
  };
}
