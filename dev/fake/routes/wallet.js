import {
  DEPOSIT_RANGE,
  WITHDRAWAL_FEE_BANI,
  WITHDRAWAL_RANGE,
  assertFundsAvailable,
  buildDepositEntries,
  buildWithdrawalEntries,
  calculateDeposit,
  checkAmountRange,
  parseIban,
} from '@naveta/rules';

import { selectPage, writeLedgerEvent } from '../store.js';
import { unwrapField } from '../validation.js';

const TRANSACTION_PAGE_SIZE = 50;

export const walletRoutes = {
  'GET /wallet': {
    handle({ store, user, query }) {
      const transactions = store.transactions.filter(({ userId }) => userId === user.id).reverse();
      const { page, nextCursor } = selectPage(transactions, query.cursor, TRANSACTION_PAGE_SIZE);
      const { balanceBani, reservedBani } = user;
      return { balanceBani, reservedBani, transactions: page, nextCursor };
    },
  },

  'POST /wallet/deposit': {
    handle({ store, user, body }) {
      const amountBani = unwrapField(
        'amountBani',
        checkAmountRange(body.amountBani, DEPOSIT_RANGE),
      );
      const entries = buildDepositEntries({ userId: user.id, amountBani });
      writeLedgerEvent(store, { kind: 'deposit', entries });
      return { id: store.createId(), status: 'done', ...calculateDeposit(amountBani) };
    },
  },

  'POST /wallet/withdrawals': {
    status: 201,
    handle({ store, user, body }) {
      const withdrawal = {
        id: store.createId(),
        userId: user.id,
        amountBani: unwrapField('amountBani', checkAmountRange(body.amountBani, WITHDRAWAL_RANGE)),
        feeBani: WITHDRAWAL_FEE_BANI,
        iban: unwrapField('iban', parseIban(body.iban)),
        holderName: body.holderName ?? user.displayName,
        status: 'pending',
        createdAt: store.clock.now(),
      };
      assertFundsAvailable(user, withdrawal.amountBani + withdrawal.feeBani);
      store.withdrawals.push(withdrawal);
      writeLedgerEvent(store, { kind: 'withdrawal', entries: buildWithdrawalEntries(withdrawal) });
      return withdrawal;
    },
  },
};
