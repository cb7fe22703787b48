import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess } from '../support/assertions.js';
import {
  ORDER_FIELDS,
  createClaimedOrder,
  createOpenOrder,
  createPickedUpOrder,
  postOrder,
  sendClaim,
  sendOrderAction,
} from '../support/orders.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('posting', () => {
  const refusedCases = [
    [{ declaredCount: 9 }, 400, 'count_out_of_range', 'declaredCount'],
    [{ declaredCount: 501 }, 400, 'count_out_of_range', 'declaredCount'],
    [{ declaredCount: 12.5 }, 400, 'count_out_of_range', 'declaredCount'],
    [{ declaredCount: '40' }, 400, 'invalid_field', 'declaredCount'],
    [{ addressText: ' ' }, 400, 'text_required', 'addressText'],
    [{ note: 'a'.repeat(201) }, 400, 'text_too_long', 'note'],
    [{ note: 'a\u0000' }, 400, 'text_invalid', 'note'],
    [{ doorDetails: { flat: '1'.repeat(21) } }, 400, 'text_too_long', 'doorDetails.flat'],
    [{ doorDetails: { phone: '12' } }, 400, 'phone_invalid', 'doorDetails.phone'],
    [
      { pickupHours: { days: [], fromHour: 8, toHour: 9 } },
      400,
      'pickup_days_required',
      'pickupHours',
    ],
    [{ lat: 48.85, lng: 2.35 }, 422, 'outside_romania', 'lat'],
  ];
  for (const [fields, expectedStatus, expectedCode, expectedField] of refusedCases) {
    it(`refuses ${JSON.stringify(fields).slice(0, 50)} with ${expectedCode}`, async () => {
      const recycler = await server.createRecycler();
      const response = await recycler.post('/orders', { ...ORDER_FIELDS, ...fields });
      assertError(response, expectedStatus, expectedCode);
      assert.equal(response.body.error.field, expectedField);
    });
  }

  it('stores a note of 200 characters with emoji, markup and SQL as typed', async () => {
    const note = `<b>'; $1 $$ \\ ${'🍾'.repeat(186)}`;
    assert.equal((await postOrder(await server.createRecycler(), { note })).note, note);
  });

  it('ignores fields that only the server sets', async () => {
    const order = await postOrder(await server.createRecycler(), {
      status: 'completed',
      version: 9,
    });
    assert.deepEqual([order.status, order.version], ['open', 1]);
  });

  it('needs the recycler role', async () => {
    const collector = await server.createCollector();
    assertError(await collector.post('/orders', ORDER_FIELDS), 422, 'recycler_role_required');
  });

  it('lets a release make a fourth open order', async () => {
    const { recycler, collector, order } = await createClaimedOrder(server);
    for (let index = 0; index < 3; index += 1) await postOrder(recycler);
    assert.equal((await sendOrderAction(collector, order, 'release')).body.status, 'open');
  });
});

describe('claiming', () => {
  async function createCollectorWithFiveReleases() {
    const collector = await server.createCollector();
    for (let index = 0; index < 5; index += 1) {
      const { order } = await createClaimedOrder(server, { collector });
      assertSuccess(await sendOrderAction(collector, order, 'release'));
    }
    return collector;
  }

  async function claimNewOrder(collector) {
    const { order } = await createOpenOrder(server, { collector });
    return sendClaim(collector, order);
  }

  it('needs the collector role', async () => {
    const recycler = await server.createRecycler({ balanceBani: 20_00 });
    assertError(await claimNewOrder(recycler), 422, 'collector_role_required');
  });

  it('says how much is needed', async () => {
    const { body } = await claimNewOrder(await server.createCollector({ balanceBani: 9_99 }));
    assert.match(body.error.message, /^10\.00 RON is needed/);
  });

  it('accepts funds that equal the cost', async () => {
    assert.equal(
      (await claimNewOrder(await server.createCollector({ balanceBani: 10_00 }))).status,
      200,
    );
  });

  it('is refused to a suspended user', async () => {
    const collector = await server.createCollector();
    await server.context.models.User.update(
      { suspendedAt: new Date() },
      { where: { id: collector.id } },
    );
    assertError(await claimNewOrder(collector), 403, 'account_suspended');
  });

  it('does not count picked-up orders towards the limit of three', async () => {
    const collector = await server.createCollector();
    for (let index = 0; index < 3; index += 1) await createPickedUpOrder(server, { collector });
    assert.equal((await claimNewOrder(collector)).status, 200);
  });

  it('is refused after five releases in 24 hours', async () => {
    assertError(await claimNewOrder(await createCollectorWithFiveReleases()), 422, 'release_limit');
  });

  it('is allowed again at the time that the refusal names', async () => {
    const collector = await createCollectorWithFiveReleases();
    const { body } = await claimNewOrder(collector);
    server.clock.setTime(body.error.details.until);
    assert.equal((await claimNewOrder(collector)).status, 200);
  });
});
