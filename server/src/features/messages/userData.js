import { HELD_STATUSES } from '@naveta/rules';
import { Op } from 'sequelize';

import { selectRows } from '../../db/query.js';
import { toMessageView } from './threads.js';

// A recycler's message may spell out the way to the door, so a collector's export holds it only
// while the collector may see the address.
const EXPORT_SQL = `
  SELECT m.id, m.text, m.phrase,
    m.order_id AS "orderId",
    m.sender_id AS "senderId",
    m.read_at AS "readAt",
    m.created_at AS "createdAt"
  FROM messages AS m JOIN orders AS o ON o.id = m.order_id
  WHERE $userId IN (m.sender_id, m.recipient_id) AND (
    $userId IN (m.sender_id, o.recycler_id)
    OR (m.claim_number = o.claim_number AND o.status = ANY($heldStatuses))
  )
  ORDER BY m.sequence`;

export async function exportMessages(context, userId) {
  const { language } = await context.models.User.findByPk(userId);
  const rows = await selectRows(context, EXPORT_SQL, { userId, heldStatuses: HELD_STATUSES });
  return {
    messages: rows.map((row) => ({
      orderId: row.orderId,
      ...toMessageView(row, { userId, language }),
    })),
  };
}

/** Erases both sides of each thread, since a reply may quote the user's name or address. */
export function eraseMessages({ models }, userId) {
  return models.Message.destroy({
    where: { [Op.or]: [{ senderId: userId }, { recipientId: userId }] },
  });
}
