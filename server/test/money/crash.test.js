import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { startProductionServer } from '@naveta/dev/backend/nodeProcess.js';

import { createHttpClient } from '../support/httpClient.js';
import { waitUntil } from '../support/waitUntil.js';
import { fetchBalance, listLedgerRows, sendDeposit, startAuditedServer } from './support.js';

const server = await startAuditedServer();
const { gateway } = server;

function startProcess() {
  return startProductionServer({ ...server.context.settings, PORT: 0 });
}

describe('a deposit whose server process is killed between the charge and its answer', () => {
  let processes;
  let user;
  let retryResponse;

  before(async () => {
    processes = await Promise.all([startProcess(), startProcess()]);
    user = await server.createUser();
    const [killedClient, survivingClient] = processes.map(({ url }) =>
      createHttpClient(url, user.token),
    );
    gateway.queueFault('create', { beforeReply: () => processes[0].stop('SIGKILL') });

    await assert.rejects(sendDeposit(killedClient, { idempotencyKey: 'a' }));
    retryResponse = await sendDeposit(survivingClient, { idempotencyKey: 'a' });
    await waitUntil(() => fetchBalance(user), { timeoutMs: 60_000 });
  });

  after(() => Promise.all(processes.map((serverProcess) => serverProcess.stop())));

  it('is credited once by the other process', async () => {
    assert.deepEqual(await listLedgerRows(user), [
      ['deposit', 100_00, 'done'],
      ['deposit_fee', -2_00, 'done'],
    ]);
  });

  it("is not charged again by the phone's retry", () => {
    const charges = gateway.requests.filter((request) => request.operation === 'create');
    assert.deepEqual(
      charges.map((request) => request.paymentId),
      [retryResponse.body.id],
    );
  });
});
