import {
  DEPOSIT_RANGE,
  HELD_STATUSES,
  TEXT_FIELDS,
  RuleError,
  WITHDRAWAL_FEE_BANI,
  WITHDRAWAL_RANGE,
  assertFundsAvailable,
  buildDepositEntries,
  buildWithdrawalEntries,
  buildWithdrawalRefundEntries,
  calculateCost,
  calculateDeposit,
  checkAmountRange,
  parseIban,
  parseText,
} from '@naveta/rules';

import { incrementRevisions, selectPage, writeLedgerEvent } from '../store.js';
import { unwrapField } from '../validation.js';

const TRANSACTION_PAGE_SIZE = 50;

/** `payments` of GET /settings. */
export const PAYMENT_SETTINGS = {
  merchantName: 'Naveta',
  countryCode: 'RO',
  returnUrl: 'naveta://payment-return',
  wallets: {
    apple_pay: { merchantIdentifier: 'merchant.example.naveta' },
    google_pay: { environment: 'TEST', gateway: 'example', gatewayMerchantId: 'naveta_test' },
  },
};
export const BANK_PAGE_URL = 'https://bank.example/challenge';

/** Applies the gateway's result to a pending deposit: `status` is 'done' or 'failed'. */
export function endDeposit(store, deposit, status) {
  const failureReason = status === 'failed' ? 'declined' : null;
  Object.assign(deposit, { status, failureReason, actionUrl: null });
  incrementRevisions(store, [deposit.userId]);
  if (status === 'done') {
    writeLedgerEvent(store, { kind: 'deposit', entries: buildDepositEntries(deposit) });
  }
}

/** Applies the operator's decision: a `rejectionReason` rejects the withdrawal, and none pays it. */
export function endWithdrawal(store, withdrawal, rejectionReason = null) {
  const withdrawalId = withdrawal.id;
  const status = rejectionReason ? 'rejected' : 'paid';
  Object.assign(withdrawal, { status, rejectionReason, endedAt: store.clock.now() });
  for (const row of store.transactions.filter((entry) => entry.withdrawalId === withdrawalId)) {
    row.status = rejectionReason ? 'failed' : 'done';
  }
  incrementRevisions(store, [withdrawal.userId]);
  if (rejectionReason) {
    const entries = buildWithdrawalRefundEntries(withdrawal);
    writeLedgerEvent(store, { kind: 'withdrawal_refund', withdrawalId, entries });
  }
}

function listDeposits(store, user) {
  return (store.deposits ?? []).filter((deposit) => deposit.userId === user.id);
}

function toDepositView({ userId, ...deposit }) {
  return deposit;
}

function toTransactionView({ account, ...row }) {
  return { withdrawalId: null, ...row };
}

function listHolds(store, user) {
  return store.orders
    .filter((order) => order.collectorId === user.id && HELD_STATUSES.includes(order.status))
    .map(({ id, status, declaredCount, areaText }) => ({
      orderId: id,
      status,
      declaredCount,
      areaText,
      amountBani: calculateCost(declaredCount),
    }));
}

export const walletRoutes = {
  'GET /wallet': {
    handle({ store, user, query }) {
      const transactions = store.transactions.filter(({ userId }) => userId === user.id).reverse();
      const { page, nextCursor } = selectPage(transactions, query.cursor, TRANSACTION_PAGE_SIZE);
      return {
        balanceBani: user.balanceBani,
        reservedBani: user.reservedBani,
        holds: listHolds(store, user),
        pendingDeposits: listDeposits(store, user)
          .filter((deposit) => deposit.status === 'pending')
          .map(toDepositView),
        transactions: page.map(toTransactionView),
        withdrawals: store.withdrawals.filter(({ id }) =>
          page.some((row) => row.withdrawalId === id),
        ),
        nextCursor,
      };
    },
  },

  // As at the development gateway, the tokens 'decline', 'slow' and 'challenge' choose the outcome.
  'POST /wallet/deposit': {
    handle({ store, user, body: { amountBani, wallet } }) {
      unwrapField('amountBani', checkAmountRange(amountBani, DEPOSIT_RANGE));
      store.deposits ??= [];
      const deposit = {
        id: `dep_${String(store.deposits.length).padStart(26, '0')}`,
        userId: user.id,
        status: 'pending',
        amountBani,
        ...calculateDeposit(amountBani),
        walletKind: wallet.kind,
        actionUrl: wallet.token === 'challenge' ? BANK_PAGE_URL : null,
        failureReason: null,
        createdAt: store.clock.now(),
      };
      store.deposits.push(deposit);
      incrementRevisions(store, [user.id]);
      if (!['slow', 'challenge'].includes(wallet.token)) {
        endDeposit(store, deposit, wallet.token === 'decline' ? 'failed' : 'done');
      }
      return deposit;
    },
    present: toDepositView,
  },

  'GET /wallet/deposits/:id': {
    handle({ store, user, params }) {
      const deposit = listDeposits(store, user).find(({ id }) => id === params.id);
      if (!deposit) throw new RuleError('not_found');
      return toDepositView(deposit);
    },
  },

  'POST /wallet/withdrawals': {
    status: 201,
    handle({ store, user, body }) {
      const { amountBani } = body;
      unwrapField('amountBani', checkAmountRange(amountBani, WITHDRAWAL_RANGE));
      const iban = unwrapField('iban', parseIban(body.iban));
      const nameOptions = { ...TEXT_FIELDS.holderName, required: false };
      const holderName = unwrapField('holderName', parseText(body.holderName ?? '', nameOptions));
      assertFundsAvailable(user, amountBani + WITHDRAWAL_FEE_BANI);

      Object.assign(user, { iban, holderName: holderName ?? user.holderName });
      const withdrawal = {
        id: store.createId(),
        reference: `NAV${String(store.withdrawals.length + 1).padStart(7, '0')}`,
        userId: user.id,
        amountBani,
        feeBani: WITHDRAWAL_FEE_BANI,
        iban,
        holderName: user.holderName || user.displayName || null,
        status: 'pending',
        rejectionReason: null,
        createdAt: store.clock.now(),
        endedAt: null,
      };
      store.withdrawals.push(withdrawal);
      const entries = buildWithdrawalEntries(withdrawal);
      writeLedgerEvent(store, { kind: 'withdrawal', withdrawalId: withdrawal.id, entries });
      return withdrawal;
    },
  },
};
