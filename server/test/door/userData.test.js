import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertSuccess } from '../support/assertions.js';
import { createClaimedOrder, createPickedUpOrder, sendOrderAction } from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';
import {
  ADDRESS_FIELDS,
  blockThroughOrder,
  claimAsNewCollector,
  listBlocks,
  releaseOrder,
  sendText,
} from './support.js';

const server = await startTestServer();
const { Message, Report, SavedAddress } = server.context.models;

const fetchExport = async (user) => assertSuccess(await user.get('/me/export'));
const listTexts = ({ messages }) => messages.map((message) => message.text);

/** A completed order whose parties wrote to, reported and blocked each other. */
async function createOrderWithPersonalData() {
  const collector = await server.createCollector({ balanceBani: 10_00 });
  const { recycler, order } = await createPickedUpOrder(server, { collector });
  assertSuccess(await recycler.post('/addresses', ADDRESS_FIELDS));
  await sendText(recycler, order, 'Second gate on the left');
  await sendText(collector, order, 'Found it');
  assertSuccess(await sendOrderAction(recycler, order, 'confirm', { count: 40 }));
  for (const [role, user] of Object.entries({ recycler, collector })) {
    const report = { kind: 'other', details: `By the ${role}` };
    assertSuccess(await sendOrderAction(user, order, 'report', report));
    await blockThroughOrder(user, order);
  }
  return { recycler, collector, order };
}

async function deleteParty(role) {
  const parties = await createOrderWithPersonalData();
  const { balanceBani } = assertSuccess(await parties[role].get('/me'));
  assertSuccess(await parties[role].delete('/me', { query: { forfeitBani: balanceBani } }));
  return parties;
}

async function listReportDetails(order) {
  const reports = await Report.findAll({ where: { orderId: order.id }, order: ['details'] });
  return reports.map((report) => report.details);
}

describe('the data export', () => {
  it("holds a recycler's addresses, messages, reports and blocks", async () => {
    const data = await fetchExport((await createOrderWithPersonalData()).recycler);
    assert.equal(data.savedAddresses[0].doorDetails.phone, '+40712345678');
    assert.deepEqual(listTexts(data), ['Second gate on the left', 'Found it']);
    assert.deepEqual(
      data.reports.map(({ details }) => details),
      ['By the recycler'],
    );
    assert.deepEqual(
      data.blocks.map(({ displayName }) => displayName),
      ['Mihai'],
    );
  });

  it("holds the recycler's messages for the current collector", async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(recycler, order, 'Second gate');
    assert.deepEqual(listTexts(await fetchExport(collector)), ['Second gate']);
  });

  it("holds only a collector's own messages after completion", async () => {
    const { collector } = await createOrderWithPersonalData();
    assert.deepEqual(listTexts(await fetchExport(collector)), ['Found it']);
  });

  it('holds no received message for an earlier collector while another one has the claim', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendText(recycler, order, 'Second gate');
    await releaseOrder(collector, order);
    await claimAsNewCollector(server, order);
    assert.deepEqual(listTexts(await fetchExport(collector)), []);
  });
});

describe('account deletion', () => {
  it('erases saved addresses', async () => {
    const { recycler } = await deleteParty('recycler');
    assert.equal(await SavedAddress.count({ where: { userId: recycler.id } }), 0);
  });

  it('erases both sides of a thread', async () => {
    const { order } = await deleteParty('recycler');
    assert.equal(await Message.count({ where: { orderId: order.id } }), 0);
  });

  it("removes the user from other people's lists of blocks", async () => {
    const { collector } = await deleteParty('recycler');
    assert.deepEqual(await listBlocks(collector), []);
  });

  it("erases the text of every report on a recycler's orders", async () => {
    const { order } = await deleteParty('recycler');
    assert.deepEqual(await listReportDetails(order), [null, null]);
  });

  it("keeps a recycler's report about a deleted collector", async () => {
    const { order } = await deleteParty('collector');
    assert.deepEqual(await listReportDetails(order), ['By the recycler', null]);
  });
});
