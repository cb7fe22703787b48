import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildClaimEntries } from '@naveta/rules';

import { runInTransaction } from '../../src/db/transactions.js';
import { postLedgerEvent } from '../../src/ledger/ledger.js';
import { assertWallet } from '../support/assertions.js';
import { createCompletedOrder } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { collector, order } = await createCompletedOrder(server);

describe('PostgreSQL refuses', () => {
  const cases = [
    ['UPDATE users SET reserved_bani = balance_bani + 1', /users_reserved_within_balance/],
    ['UPDATE users SET reserved_bani = -1', /users_reserved_within_balance/],
    ['UPDATE users SET balance_bani = -1', /users_reserved_within_balance/],
    ['UPDATE transactions SET amount_bani = 1', /append-only/],
    ["UPDATE transactions SET status = 'failed'", /append-only/],
    ['DELETE FROM transactions', /append-only/],
    ['TRUNCATE transactions', /append-only/],
    ["UPDATE ledger_events SET kind = 'release'", /append-only/],
    [
      "INSERT INTO ledger_events (kind, order_id, created_at) SELECT 'settlement', id, now() FROM orders",
      /ledger_events_one_settlement/,
    ],
  ];
  for (const [sql, expectedMessage] of cases) {
    it(sql, async () => {
      await assert.rejects(server.selectRows(sql), (error) =>
        expectedMessage.test(error.parent.message),
      );
    });
  }
});

describe('postLedgerEvent', () => {
  const event = {
    kind: 'claim',
    orderId: order.id,
    entries: buildClaimEntries({ collectorId: collector.id, declaredCount: 40 }),
  };

  it('refuses to run outside a transaction', async () => {
    await assert.rejects(postLedgerEvent(server.context, event), /must run inside a transaction/);
  });

  it('rolls back with its transaction', async () => {
    const transaction = runInTransaction(server.context, async () => {
      await postLedgerEvent(server.context, event);
      throw new Error('Later step failed');
    });
    await assert.rejects(transaction, /Later step failed/);
    await assertWallet(collector, { balanceBani: 90_00, reservedBani: 0 });
  });
});
