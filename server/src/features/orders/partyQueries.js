// Reads the orders to which `$userId` is a party, in the shape that `toPartyOrder` takes.

import { RECENT_ORDER_COUNT, toPartyOrder } from '@naveta/rules';

import { markPrepared } from '../../db/preparedStatements.js';
import { formatIsoTimeSql, selectRows } from '../../db/query.js';
import { slicePage } from '../../http/cursor.js';

const HISTORY_PAGE_SIZE = 20;
const ROLE_COLUMNS = { recycler: 'recycler_id', collector: 'collector_id' };

/** `idsSql` selects order ids. Live orders come first, then the latest ended. */
function buildPartySql(idsSql) {
  return `
    SELECT o.id, o.status, o.version, o.lat, o.lng, o.note, o.approximate,
      o.recycler_id AS "recyclerId",
      o.collector_id AS "collectorId",
      o.declared_count AS "declaredCount",
      o.actual_count AS "actualCount",
      o.confirmed_count AS "confirmedCount",
      o.final_count AS "finalCount",
      o.address_text AS "addressText",
      o.area_text AS "areaText",
      o.door_details AS "doorDetails",
      o.bags_outside AS "bagsOutside",
      o.pickup_hours AS "pickupHours",
      o.mostly_glass AS "mostlyGlass",
      o.stairs_without_lift AS "stairsWithoutLift",
      o.pending_question AS "pendingQuestion",
      o.release_requested AS "releaseRequested",
      ${formatIsoTimeSql('o.created_at')} AS "createdAt",
      ${formatIsoTimeSql('o.claimed_at')} AS "claimedAt",
      ${formatIsoTimeSql('o.picked_up_at')} AS "pickedUpAt",
      ${formatIsoTimeSql('o.completed_at')} AS "completedAt",
      ${formatIsoTimeSql('o.ended_at')} AS "endedAt",
      ${formatIsoTimeSql('o.deadline_at')} AS "deadlineAt",
      CASE o.recycler_id WHEN $userId THEN o.rating_by_recycler ELSE o.rating_by_collector END
        AS "ownRating",
      (
        SELECT json_build_object(
          'displayName', display_name, 'completedPickupCount', completed_pickup_count,
          'ratingCount', rating_count, 'ratingSum', rating_sum
        )
        FROM users
        WHERE id = CASE o.recycler_id WHEN $userId THEN o.collector_id ELSE o.recycler_id END
      ) AS counterparty,
      (
        SELECT count(*) FROM messages
        WHERE o.deadline_at IS NOT NULL AND order_id = o.id AND claim_number = o.claim_number
          AND sender_id <> $userId AND read_at IS NULL
      ) AS "unreadMessageCount",
      (
        SELECT json_agg(json_build_object(
          'kind', kind, 'actorRole', actor_role, 'count', count, 'reason', reason,
          'createdAt', ${formatIsoTimeSql('created_at')}
        ) ORDER BY id)
        FROM order_events WHERE order_id = o.id
      ) AS events
    FROM orders AS o
    WHERE o.id = ANY(ARRAY(${idsSql}))
    ORDER BY o.ended_at DESC, CASE WHEN o.ended_at IS NULL THEN o.created_at END DESC, o.id DESC`;
}

/**
 * Joins one index scan for each of `roles`. `conditionSql` may end with ORDER BY and LIMIT. Asking
 * for ids alone keeps a plan made for a typical user from sorting all of a busy collector's orders.
 */
function buildRoleUnionSql(conditionSql, roles = Object.keys(ROLE_COLUMNS)) {
  return roles
    .map(
      (role) => `(SELECT id FROM orders WHERE ${ROLE_COLUMNS[role]} = $userId AND ${conditionSql})`,
    )
    .join(' UNION ALL ');
}

const LATEST_ENDED_FIRST = 'ORDER BY ended_at DESC, id DESC';

const CURRENT_ORDERS_SQL = buildPartySql(`
  ${buildRoleUnionSql('ended_at IS NULL')}
  UNION ALL
  ${buildRoleUnionSql(`ended_at IS NOT NULL ${LATEST_ENDED_FIRST} LIMIT ${RECENT_ORDER_COUNT}`)}`);

const ONE_ORDER_SQL = buildPartySql(
  'SELECT id FROM orders WHERE id = $orderId AND $userId IN (recycler_id, collector_id)',
);

async function selectPartyOrders(context, sql, bind) {
  const rows = await selectRows(context, sql, bind);
  return rows.map((row) => toPartyOrder(row, bind.userId));
}

/** The user's live and recently ended orders, in both roles. */
export function listCurrentOrders(context, userId) {
  return selectPartyOrders(context, markPrepared(CURRENT_ORDERS_SQL), { userId });
}

export function listAllOrders(context, userId) {
  return selectPartyOrders(context, buildPartySql(buildRoleUnionSql('true')), { userId });
}

/** Returns null unless the user is the order's recycler or current collector. */
export async function findPartyOrder(context, { orderId, userId }) {
  const [order = null] = await selectPartyOrders(context, markPrepared(ONE_ORDER_SQL), {
    orderId,
    userId,
  });
  return order;
}

/** A page of ended orders. `role`, `status` and `cursor` are optional. */
export async function listEndedOrders(context, { userId, role, status = null, cursor = [] }) {
  const [cursorEndedAtMs, cursorId = null] = cursor;
  const cursorEndedAt = cursorId && new Date(cursorEndedAtMs);
  const conditionSql = `
    ended_at IS NOT NULL
    AND ($status::text IS NULL OR status = $status)
    AND ($cursorId::uuid IS NULL OR (ended_at, id) < ($cursorEndedAt, $cursorId))
    ${LATEST_ENDED_FIRST} LIMIT ${HISTORY_PAGE_SIZE + 1}`;
  const sql = buildPartySql(buildRoleUnionSql(conditionSql, role && [role]));

  const orders = await selectPartyOrders(context, sql, { userId, status, cursorEndedAt, cursorId });
  const getSortKey = (order) => [Date.parse(order.endedAt), order.id];
  const { page, nextCursor } = slicePage(orders, HISTORY_PAGE_SIZE, getSortKey);
  return { orders: page, nextCursor };
}
