import { AsyncLocalStorage } from 'node:async_hooks';

import { Sequelize } from 'sequelize';

const storage = new AsyncLocalStorage();

// With this namespace, every query made inside a transaction's callback joins that transaction.
Sequelize.useCLS({
  run: (callback) => storage.run(new Map(), callback),
  bind: (callback) => AsyncLocalStorage.bind(callback),
  get: (key) => storage.getStore()?.get(key),
  set: (key, value) => storage.getStore()?.set(key, value),
});

function getCurrentTransaction() {
  return storage.getStore()?.get('transaction');
}

export function isInTransaction() {
  return Boolean(getCurrentTransaction());
}

export function assertInTransaction(functionName) {
  if (!isInTransaction()) throw new Error(`${functionName} must run inside a transaction`);
}

/** Runs `callback` in a new transaction, or in a savepoint of the current one. */
export function runInTransaction({ sequelize }, callback) {
  return sequelize.transaction({ transaction: getCurrentTransaction() }, () => callback());
}
