import { RuleError, assertOrderParty, getOrderRole } from '@naveta/rules';

import { incrementRevisions } from '../../users/revision.js';
import { lockOrder, lockParties } from '../orders/locks.js';

const RATINGS_BY_ROLE = {
  recycler: { attribute: 'ratingByRecycler', ratedRole: 'collector' },
  collector: { attribute: 'ratingByCollector', ratedRole: 'recycler' },
};

/** Each party rates a completed order once. The rated user is not notified. */
export async function rateOrder(context, { orderId, userId, rating }) {
  const order = await lockOrder(context, orderId);
  assertOrderParty(order, userId);
  if (order.status !== 'completed') throw new RuleError('rating_needs_completion');
  const { attribute, ratedRole } = RATINGS_BY_ROLE[getOrderRole(order, userId)];
  if (order[attribute] !== null) throw new RuleError('already_rated');

  const ratedUser = (await lockParties(context, order))[ratedRole];
  await order.update({ [attribute]: rating });
  if (!ratedUser.deletedAt) await ratedUser.increment({ ratingCount: 1, ratingSum: rating });
  await incrementRevisions(context, [userId]);
}
