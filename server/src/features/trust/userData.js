import { calculateRatingAverage } from '@naveta/rules';
import { Op } from 'sequelize';

import { listBlocks } from './blocks.js';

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

/** Reports about the user stay until they are purged, so that deletion cannot remove evidence. */
export async function eraseTrustData({ models }, userId) {
  await models.Block.destroy({
    where: { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] },
  });
  await models.Report.update({ details: null }, { where: { reporterId: userId } });
  await models.User.update({ ratingCount: 0, ratingSum: 0 }, { where: { id: userId } });
}
