// The query keys, or key prefixes, that more than one module uses.
export const CURRENT_USER_KEY = ['me'];
export const MESSAGES_KEY = ['messages'];
export const MY_ORDERS_KEY = ['orders', 'mine'];
export const NEARBY_ORDERS_KEY = ['nearby'];
export const NOTIFICATIONS_KEY = ['notifications'];
export const ORDER_DETAIL_KEY = ['orders', 'detail'];
export const ORDER_HISTORY_KEY = ['orders', 'history'];
export const PROGRESS_KEY = ['progress'];
export const WALLET_KEY = ['wallet'];

/** The queries that hold the balance. */
export const BALANCE_KEYS = [CURRENT_USER_KEY, WALLET_KEY];
