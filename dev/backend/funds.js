import { randomUUID } from 'node:crypto';

import { buildDepositEntries, calculateDeposit } from '@naveta/rules';
import { runInTransaction } from '@naveta/server/src/db/transactions.js';
import { postLedgerEvent } from '@naveta/server/src/ledger/ledger.js';

/** Credits exactly `netBani` through the ledger, as a confirmed deposit. */
export async function addFunds(context, userId, netBani) {
  let amountBani = netBani;
  while (calculateDeposit(amountBani).netBani < netBani) amountBani += 1;
  const entries = buildDepositEntries({ userId, amountBani });
  await runInTransaction(context, () =>
    postLedgerEvent(context, { kind: 'deposit', depositId: randomUUID(), entries }),
  );
}
