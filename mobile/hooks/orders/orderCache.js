import { canTransition, HELD_STATUSES, LIVE_STATUSES } from '@naveta/rules';
import {
  CURRENT_USER_KEY,
  MESSAGES_KEY,
  MY_ORDERS_KEY,
  NOTIFICATIONS_KEY,
  ORDER_DETAIL_KEY,
  ORDER_HISTORY_KEY,
  PROGRESS_KEY,
  WALLET_KEY,
} from '../../services/queryKeys';

/** The queries whose data can change when the user's revision does. */
const REVISION_DEPENDENT_KEYS = [
  CURRENT_USER_KEY,
  WALLET_KEY,
  PROGRESS_KEY,
  NOTIFICATIONS_KEY,
  MESSAGES_KEY,
  ORDER_DETAIL_KEY,
  ORDER_HISTORY_KEY,
];

/** Drops the cached address and messages of every claim that is not among the polled `orders`. */
function dropEndedClaims(queryClient, orders) {
  const findOrder = (orderId) => orders.find((order) => order.id === orderId);

  for (const [queryKey, detail] of queryClient.getQueriesData({ queryKey: ORDER_DETAIL_KEY })) {
    if (!detail?.role || !LIVE_STATUSES.includes(detail.status)) continue;
    const polledOrder = findOrder(detail.id);
    if (polledOrder) queryClient.setQueryData(queryKey, polledOrder);
    else queryClient.resetQueries({ queryKey });
  }

  queryClient.resetQueries({
    queryKey: MESSAGES_KEY,
    predicate: ({ queryKey: [, orderId] }) => !HELD_STATUSES.includes(findOrder(orderId)?.status),
  });
}

/** Brings the rest of the cache in line with a poll whose `orders` or revision changed. */
export function applyPollChange(queryClient, orders) {
  dropEndedClaims(queryClient, orders);
  for (const queryKey of REVISION_DEPENDENT_KEYS) queryClient.invalidateQueries({ queryKey });
}

/** Removes the claims whose deadline is before `now`, with their addresses and messages. */
export function removeExpiredClaims(queryClient, now) {
  const { data: body, dataUpdatedAt: updatedAt } = queryClient.getQueryState(MY_ORDERS_KEY) ?? {};
  const isExpired = (order) => canTransition(order, 'pickup') && Date.parse(order.deadlineAt) < now;
  if (!body?.orders.some(isExpired)) return;

  const orders = body.orders.filter((order) => !isExpired(order));
  // Without the etag, the next poll fetches the whole list again.
  queryClient.setQueryData(MY_ORDERS_KEY, { revision: body.revision, orders }, { updatedAt });
  dropEndedClaims(queryClient, orders);
}

function mergeOrder(orders, order) {
  const cachedOrder = orders.find(({ id }) => id === order.id);
  if (cachedOrder?.version > order.version) return orders;
  // An order without a role is in its public form: the user is no longer a party to it.
  if (!order.role) return orders.filter((other) => other !== cachedOrder);
  if (!cachedOrder) return [order, ...orders];
  return orders.map((other) => (other === cachedOrder ? order : other));
}

/** Writes the `order` that an action answered with into the cache, then polls again. */
export async function storeOrder(queryClient, order) {
  const detailKey = [...ORDER_DETAIL_KEY, order.id];
  // A read that started before the action would overwrite the answer with older data.
  await Promise.all([
    queryClient.cancelQueries({ queryKey: MY_ORDERS_KEY }),
    queryClient.cancelQueries({ queryKey: detailKey }),
  ]);
  queryClient.setQueryData(detailKey, order);
  // The etag is left out, because it does not describe the merged list.
  queryClient.setQueryData(
    MY_ORDERS_KEY,
    (body) => body && { revision: body.revision, orders: mergeOrder(body.orders, order) },
  );
  if (!HELD_STATUSES.includes(order.status)) {
    queryClient.resetQueries({ queryKey: [...MESSAGES_KEY, order.id] });
  }
  queryClient.invalidateQueries({ queryKey: MY_ORDERS_KEY });
}
