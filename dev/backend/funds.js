import { calculateDeposit } from '@naveta/rules';
import { runInTransaction } from '@naveta/server/src/db/transactions.js';
import { creditDeposit } from '@naveta/server/src/features/deposits/outcomes.js';

/**
 * Credits exactly `netBani` as a confirmed deposit of any size, with no gateway.
 * Returns the deposit's id.
 */
export function addFunds(context, userId, netBani) {
  let amountBani = netBani;
  while (calculateDeposit(amountBani).netBani < netBani) amountBani += 1;

  return runInTransaction(context, async () => {
    const now = context.clock.now();
    const deposit = await context.models.Deposit.create({
      userId,
      amountBani,
      feeBani: amountBani - netBani,
      walletKind: 'google_pay',
      createdAt: now,
      nextLookupAt: now,
    });
    await creditDeposit(context, deposit);
    await deposit.update({ nextLookupAt: null });
    return deposit.id;
  });
}
