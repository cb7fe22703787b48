// A ledger entry is `{ userId, type, amountBani, account, status }`. A user's entries sum to their
// available funds. `account` names the figure that moves: an entry on 'balance' adds to the
// balance, and an entry on 'reserved' subtracts from the reserved funds.

import {
  WITHDRAWAL_FEE_BANI,
  calculateCost,
  calculateDeposit,
  calculateSettlement,
} from './rates.js';

export const TRANSACTION_TYPES = [
  'deposit',
  'deposit_fee',
  'reserve',
  'release',
  'payout_recycler',
  'platform_fee',
  'withdrawal',
  'withdrawal_fee',
  'refund',
];

function createBalanceEntry(userId, type, amountBani, status = 'done') {
  return { userId, type, amountBani, account: 'balance', status };
}

function createHoldEntry(userId, type, amountBani) {
  return { userId, type, amountBani, account: 'reserved', status: 'done' };
}

function hasAmount(entry) {
  return entry.amountBani !== 0;
}

export function buildClaimEntries({ collectorId, declaredCount }) {
  return [createHoldEntry(collectorId, 'reserve', -calculateCost(declaredCount))];
}

export function buildReleaseEntries({ collectorId, declaredCount }) {
  return [createHoldEntry(collectorId, 'release', calculateCost(declaredCount))];
}

export function buildSettlementEntries({ collectorId, recyclerId, declaredCount, finalCount }) {
  const settlement = calculateSettlement(declaredCount, finalCount);
  return [
    createHoldEntry(collectorId, 'release', settlement.costBani),
    createHoldEntry(collectorId, 'refund', settlement.refundBani),
    createBalanceEntry(collectorId, 'payout_recycler', -settlement.rewardBani),
    createBalanceEntry(collectorId, 'platform_fee', -settlement.platformFeeBani),
    createBalanceEntry(recyclerId, 'payout_recycler', settlement.rewardBani),
  ].filter(hasAmount);
}

export function buildDepositEntries({ userId, amountBani }) {
  return [
    createBalanceEntry(userId, 'deposit', amountBani),
    createBalanceEntry(userId, 'deposit_fee', -calculateDeposit(amountBani).feeBani),
  ].filter(hasAmount);
}

/** The arguments come from `calculateReversal`. */
export function buildDepositReversalEntries({ userId, reversedBani, returnedFeeBani }) {
  return [
    createBalanceEntry(userId, 'deposit', -reversedBani),
    createBalanceEntry(userId, 'deposit_fee', returnedFeeBani),
  ].filter(hasAmount);
}

export function buildWithdrawalEntries({ userId, amountBani }) {
  return [
    createBalanceEntry(userId, 'withdrawal', -amountBani, 'pending'),
    createBalanceEntry(userId, 'withdrawal_fee', -WITHDRAWAL_FEE_BANI, 'pending'),
  ];
}

export function buildWithdrawalRefundEntries({ userId, amountBani, feeBani }) {
  return [createBalanceEntry(userId, 'refund', amountBani + feeBani)];
}

/** Returns the change that `entries` make to the wallet of `userId`. */
export function calculateWalletChange(entries, userId) {
  const change = { balanceBani: 0, reservedBani: 0 };
  for (const entry of entries.filter((candidate) => candidate.userId === userId)) {
    if (entry.account === 'balance') change.balanceBani += entry.amountBani;
    else change.reservedBani -= entry.amountBani;
  }
  return change;
}
