import {
  ACTUAL_COUNT_RANGE,
  CONFIRMED_COUNT_RANGE,
  DECLARED_COUNT_RANGE,
  LIVE_STATUSES,
  RECENT_ORDER_COUNT,
  ROLES,
  RuleError,
  TRANSITIONS,
  assertCanClaim,
  assertCanPost,
  assertOrderAccess,
  assertOrderClaimable,
  getConfirmationAction,
  getOrderRole,
  isInRomania,
  parseBottleCount,
} from '@naveta/rules';

import {
  applyTransition,
  getOrder,
  insertNotification,
  insertOrder,
  presentOrder,
} from '../orderRecords.js';
import { incrementRevisions, selectPage } from '../store.js';
import { parseTextField, unwrapField } from '../validation.js';
import { buildAreaText } from './map.js';

const HISTORY_PAGE_SIZE = 20;

function parseCountField(body, field, range) {
  return unwrapField(field, parseBottleCount(body[field], range));
}

/** Lists the orders in which `user` has `role`, newest first. */
function listOrders({ store, user }, role) {
  return store.orders.filter((order) => getOrderRole(order, user.id) === role).reverse();
}

function listEndedOrders(request, role) {
  return listOrders(request, role)
    .filter((order) => order.endedAt)
    .sort((first, second) => second.endedAt - first.endedAt);
}

function countOrders(request, role, status) {
  return listOrders(request, role).filter((order) => order.status === status).length;
}

function listReleaseTimes({ store, user }) {
  return store.orders
    .flatMap((order) => order.events)
    .filter(
      ({ kind, collectorId }) => ['released', 'expired'].includes(kind) && collectorId === user.id,
    )
    .map((event) => event.createdAt)
    .sort((first, second) => second - first);
}

/** Creates the route of an action that only `access.actor` may take, in status `access.from`. */
function createPartyRoute(access, changeOrder) {
  return {
    present: presentOrder,
    handle(request) {
      const order = getOrder(request.store, request.params.id);
      assertOrderAccess(order, request.user.id, access);
      changeOrder(order, request);
      incrementRevisions(request.store, [order.recyclerId, order.collectorId]);
      return order;
    },
  };
}

function createTransitionRoute(action, parseInput = () => ({})) {
  return createPartyRoute(TRANSITIONS[action], (order, { store, user, body }) =>
    applyTransition(store, order, action, { ...parseInput(body), actorId: user.id }),
  );
}

export const orderRoutes = {
  'POST /orders': {
    status: 201,
    present: presentOrder,
    handle(request) {
      const { store, user, body } = request;
      const fields = {
        ...body,
        declaredCount: parseCountField(body, 'declaredCount', DECLARED_COUNT_RANGE),
        addressText: parseTextField(body, 'addressText'),
        note: parseTextField(body, 'note'),
      };
      if (!isInRomania(fields)) throw new RuleError('outside_romania');
      assertCanPost({ user, openOrderCount: countOrders(request, 'recycler', 'open') });
      return insertOrder(store, user, { ...fields, areaText: buildAreaText(fields) });
    },
  },

  'GET /orders/mine': {
    getEtag: ({ user }) => `"${user.id}.${user.revision}"`,
    handle(request) {
      const orders = ROLES.flatMap((role) => [
        ...listOrders(request, role).filter((order) => LIVE_STATUSES.includes(order.status)),
        ...listEndedOrders(request, role).slice(0, RECENT_ORDER_COUNT),
      ]);
      return {
        orders: orders.map((order) => presentOrder(order, request)),
        revision: request.user.revision,
      };
    },
  },

  'GET /orders/history': {
    handle(request) {
      const { role, status, cursor } = request.query;
      const orders = listEndedOrders(request, role).filter(
        (order) => !status || order.status === status,
      );
      const { page, nextCursor } = selectPage(orders, cursor, HISTORY_PAGE_SIZE);
      return { orders: page.map((order) => presentOrder(order, request)), nextCursor };
    },
  },

  'GET /orders/:id': {
    present: presentOrder,
    handle({ store, user, params }) {
      const order = getOrder(store, params.id);
      const isHidden = getOrderRole(order, user.id) === 'stranger' && order.status !== 'open';
      if (isHidden) throw new RuleError('order_not_found');
      return order;
    },
  },

  'POST /orders/:id/claim': {
    present: presentOrder,
    handle(request) {
      const { store, user, params, body } = request;
      const order = getOrder(store, params.id);
      assertOrderClaimable({ order, userId: user.id, version: body.version });
      assertCanClaim({
        order,
        user,
        claimedOrderCount: countOrders(request, 'collector', 'claimed'),
        releaseTimes: listReleaseTimes(request),
        now: store.clock.now(),
      });
      return applyTransition(store, order, 'claim', { actorId: user.id });
    },
  },

  'POST /orders/:id/cancel': createTransitionRoute('cancel'),

  'POST /orders/:id/release': createTransitionRoute('release', ({ reason }) => ({ reason })),

  'POST /orders/:id/pickup': createTransitionRoute('pickup', (body) => ({
    count: parseCountField(body, 'actualCount', ACTUAL_COUNT_RANGE),
  })),

  'POST /orders/:id/dispute': createTransitionRoute('dispute', (body) => ({
    reason: parseTextField(body, 'reason'),
    count:
      typeof body.count === 'number' ? parseCountField(body, 'count', CONFIRMED_COUNT_RANGE) : null,
  })),

  'POST /orders/:id/confirm': createPartyRoute(
    TRANSITIONS.confirm,
    (order, { store, user, body }) => {
      const count = parseCountField(body, 'count', CONFIRMED_COUNT_RANGE);
      applyTransition(store, order, getConfirmationAction(order, count), {
        actorId: user.id,
        count,
      });
    },
  ),

  'POST /orders/:id/request-release': createPartyRoute(
    { actor: 'recycler', from: 'claimed' },
    (order, { store }) => {
      const kind = 'release_requested';
      const createdAt = store.clock.now();
      order.releaseRequested = true;
      order.events.push({ kind, actorRole: 'recycler', count: null, reason: null, createdAt });
      insertNotification(store, { userId: order.collectorId, order, kind });
    },
  ),

  'POST /orders/:id/answer': {
    present: presentOrder,
    handle({ store, user, params }) {
      const order = getOrder(store, params.id);
      assertOrderAccess(order, user.id, { actor: 'recycler', from: order.status });
      order.pendingQuestion = null;
      incrementRevisions(store, [user.id]);
      return order;
    },
  },
};
