import { MAX_BLOCKS, RuleError } from '@naveta/rules';

import { selectRows } from '../../db/query.js';
import { lockUsers } from '../../users/locks.js';
import { resolveCounterparty } from './counterparty.js';

const LIST_BLOCKS_SQL = `
  SELECT blocks.id, users.display_name AS "displayName", blocks.blocked_role AS role,
    blocks.created_at AS "createdAt"
  FROM blocks JOIN users ON users.id = blocks.blocked_id
  WHERE blocks.blocker_id = $userId
  ORDER BY blocks.created_at DESC, blocks.id`;

/** Each `id` is the block's own. The blocker has already seen each name, during a claim. */
export function listBlocks(context, userId) {
  return selectRows(context, LIST_BLOCKS_SQL, { userId });
}

/**
 * Only users who shared a claim can block each other. If a stranger could block through an open
 * order, the pins that left their map would show which other orders belong to the same home.
 */
export async function blockCounterparty(context, { orderId, userId, claimNumber }) {
  const { Block } = context.models;
  const counterparty = await resolveCounterparty(context, { orderId, userId, claimNumber });
  if (counterparty.claimNumber === null) throw new RuleError('block_needs_claim');

  const users = await lockUsers(context, [userId, counterparty.id]);
  const pair = { blockerId: userId, blockedId: counterparty.id };
  const isAccountDeleted = [...users.values()].some((user) => user.deletedAt);
  if (isAccountDeleted || (await Block.findOne({ where: pair }))) return;

  if ((await Block.count({ where: { blockerId: userId } })) >= MAX_BLOCKS) {
    throw new RuleError('block_limit', { details: { max: MAX_BLOCKS } });
  }
  await Block.create({ ...pair, blockedRole: counterparty.role, createdAt: context.clock.now() });
}

export async function deleteBlock({ models }, { id, userId }) {
  await models.Block.destroy({ where: { id, blockerId: userId } });
}
