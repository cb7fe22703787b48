import { RuleError, assertOrderParty } from '@naveta/rules';

import { getOrder, presentOrder } from '../orderRecords.js';
import { findUser, incrementRevisions } from '../store.js';

const getBlocks = (store) => (store.blocks ??= []);

export function areUsersBlocked(store, userIds) {
  return getBlocks(store).some(
    ({ blockerId, blockedId }) => userIds.includes(blockerId) && userIds.includes(blockedId),
  );
}

function resolveCounterparty({ store, user, params, body }) {
  const order = getOrder(store, params.id);
  const collectorIds = order.events
    .filter(({ kind }) => kind === 'claimed')
    .map(({ collectorId }) => collectorId);
  if (order.recyclerId !== user.id) {
    return { id: order.recyclerId, role: 'recycler', canBlock: collectorIds.includes(user.id) };
  }
  const id = collectorIds[(body.claimNumber ?? collectorIds.length) - 1];
  if (!id) throw new RuleError('no_collector');
  return { id, role: 'collector', canBlock: true };
}

export const trustRoutes = {
  'POST /orders/:id/rating': {
    present: presentOrder,
    handle({ store, user, params, body }) {
      const order = getOrder(store, params.id);
      assertOrderParty(order, user.id);
      if (order.status !== 'completed') throw new RuleError('rating_needs_completion');
      if (order.ratingsByUserId[user.id]) throw new RuleError('already_rated');
      order.ratingsByUserId[user.id] = body.rating;
      incrementRevisions(store, [user.id]);
      return order;
    },
  },

  'POST /orders/:id/report': {
    status: 201,
    handle(request) {
      const { store, body } = request;
      const { id: reportedId, canBlock } = resolveCounterparty(request);
      store.reports ??= [];
      store.reports.push({ reportedId, kind: body.kind, details: body.details || null });
      return { id: store.createId(), canBlock };
    },
  },

  'POST /orders/:id/block': {
    status: 204,
    handle(request) {
      const { store, user } = request;
      const { id: blockedId, role, canBlock } = resolveCounterparty(request);
      if (!canBlock) throw new RuleError('block_needs_claim');
      const blocks = getBlocks(store);
      if (blocks.some((block) => block.blockerId === user.id && block.blockedId === blockedId))
        return;
      const createdAt = store.clock.now();
      blocks.unshift({ id: store.createId(), blockerId: user.id, blockedId, role, createdAt });
    },
  },

  'GET /blocks': {
    handle: ({ store, user }) => ({
      blocks: getBlocks(store)
        .filter(({ blockerId }) => blockerId === user.id)
        .map(({ id, blockedId, role, createdAt }) => ({
          id,
          displayName: findUser(store, blockedId).displayName,
          role,
          createdAt,
        })),
    }),
  },

  'DELETE /blocks/:id': {
    status: 204,
    handle({ store, user, params }) {
      store.blocks = getBlocks(store).filter(
        ({ id, blockerId }) => id !== params.id || blockerId !== user.id,
      );
    },
  },
};
