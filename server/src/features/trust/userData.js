import { calculateRatingAverage } from '@naveta/rules';
import { Op } from 'sequelize';

import { executeStatement } from '../../db/query.js';
import { listBlocks } from './blocks.js';

// A report about a recycler may quote their address. A report about a collector stays whole until
// it is purged, so that deleting an account cannot remove the evidence of a theft.
const ERASE_REPORT_DETAILS_SQL = `
  UPDATE reports SET details = NULL
  FROM orders
  WHERE orders.id = reports.order_id
    AND $userId IN (reports.reporter_id, reports.reported_id)
    AND $userId IN (reports.reporter_id, orders.recycler_id)`;

/** Reports and blocks by other users are left out, since they would identify their authors. */
export async function exportTrustData(context, userId) {
  const { Report, User } = context.models;
  const user = await User.findByPk(userId, { raw: true });
  return {
    reputation: {
      completedPickupCount: user.completedPickupCount,
      ratingCount: user.ratingCount,
      ratingAverage: calculateRatingAverage(user),
    },
    blocks: await listBlocks(context, userId),
    reports: await Report.findAll({
      attributes: ['id', 'orderId', 'kind', 'details', 'createdAt'],
      where: { reporterId: userId },
      order: ['createdAt'],
      raw: true,
    }),
  };
}

export async function eraseTrustData(context, userId) {
  const { Block, User } = context.models;
  await Block.destroy({ where: { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] } });
  await executeStatement(context, ERASE_REPORT_DETAILS_SQL, { userId });
  await User.update({ ratingCount: 0, ratingSum: 0 }, { where: { id: userId } });
}
