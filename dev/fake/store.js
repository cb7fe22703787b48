import { calculateWalletChange } from '@naveta/rules';

/** Creates the records of one fake backend. Lists are ordered oldest first. */
export function createStore(clock) {
  let lastId = 0;
  return {
    clock,
    createId: () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`,
    users: [],
    userIdsByToken: new Map(),
    orders: [],
    transactions: [],
    withdrawals: [],
    notifications: [],
  };
}

export function findUser(store, userId) {
  return store.users.find((user) => user.id === userId);
}

export function insertUser(store, fields) {
  const user = {
    id: store.createId(),
    displayName: '',
    activeRole: null,
    iban: null,
    holderName: null,
    language: 'en',
    orderMailEnabled: true,
    pushToken: null,
    balanceBani: 0,
    reservedBani: 0,
    completedPickupCount: 0,
    ratingCount: 0,
    ratingSum: 0,
    revision: 0,
    createdAt: store.clock.now(),
    ...fields,
  };
  store.users.push(user);
  return user;
}

export function issueToken(store, user) {
  const token = `token-${store.createId()}`;
  store.userIdsByToken.set(token, user.id);
  return token;
}

/** Changes the ETag of the poll for each of `userIds`. Null ids are skipped. */
export function incrementRevisions(store, userIds) {
  for (const user of store.users.filter(({ id }) => userIds.includes(id))) user.revision += 1;
}

/** Writes the `entries` of one money movement. `references` are copied to each row. */
export function writeLedgerEvent(store, { kind, entries, ...references }) {
  const event = { eventId: store.createId(), eventKind: kind, createdAt: store.clock.now() };
  for (const entry of entries) {
    store.transactions.push({
      id: store.createId(),
      orderId: null,
      ...event,
      ...references,
      ...entry,
    });
    const user = findUser(store, entry.userId);
    const change = calculateWalletChange([entry], user.id);
    user.balanceBani += change.balanceBani;
    user.reservedBani += change.reservedBani;
    user.revision += 1;
  }
}

/** Returns one page of `rows`. The fake's cursor is the offset of the page. */
export function selectPage(rows, cursor, pageSize) {
  const start = Number(cursor ?? 0);
  const end = start + pageSize;
  return { page: rows.slice(start, end), nextCursor: end < rows.length ? String(end) : null };
}
