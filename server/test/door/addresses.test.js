import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertError, assertSuccess, countOutcomes } from '../support/assertions.js';
import { startTestServer } from '../support/testServer.js';
import { ADDRESS_FIELDS } from './support.js';

const server = await startTestServer();

async function createSavedAddress() {
  const user = await server.createRecycler();
  return { user, address: assertSuccess(await user.post('/addresses', ADDRESS_FIELDS)) };
}

const listAddresses = async (user) => assertSuccess(await user.get('/addresses')).addresses;
const putAddress = (user, { id }, body) => user.sendRequest('PUT', `/addresses/${id}`, { body });

describe('saved addresses', () => {
  it('stores the phone number in E.164 and blank details as null', async () => {
    const { address } = await createSavedAddress();
    assert.deepEqual(address.doorDetails, {
      block: null,
      stair: null,
      floor: null,
      flat: '23',
      intercom: '023C',
      phone: '+40712345678',
    });
  });

  it('lists addresses oldest first, also after an edit', async () => {
    const { user, address } = await createSavedAddress();
    assertSuccess(await user.post('/addresses', { ...ADDRESS_FIELDS, label: 'Work' }));
    assertSuccess(await putAddress(user, address, { ...ADDRESS_FIELDS, label: 'Acasă' }));
    assert.deepEqual(
      (await listAddresses(user)).map(({ label }) => label),
      ['Acasă', 'Work'],
    );
  });

  it('clears the details that a replacement leaves out', async () => {
    const { user, address } = await createSavedAddress();
    const response = await putAddress(user, address, { ...ADDRESS_FIELDS, doorDetails: undefined });
    assert.equal(assertSuccess(response).doorDetails, null);
  });

  it('deletes an address', async () => {
    const { user, address } = await createSavedAddress();
    assertSuccess(await user.delete(`/addresses/${address.id}`));
    assert.deepEqual(await listAddresses(user), []);
  });

  it("leaves an address unchanged by another user's edit and deletion", async () => {
    const { user, address } = await createSavedAddress();
    const stranger = await server.createRecycler();
    const response = await putAddress(stranger, address, { ...ADDRESS_FIELDS, label: 'Mine' });
    assertError(response, 404, 'address_not_found');
    await stranger.delete(`/addresses/${address.id}`);
    assert.deepEqual(await listAddresses(user), [address]);
  });

  it('keeps to ten addresses when twelve arrive together', async () => {
    const user = await server.createRecycler();
    const requests = Array.from({ length: 12 }, () => user.post('/addresses', ADDRESS_FIELDS));
    assert.deepEqual(countOutcomes(await Promise.all(requests)), { ok: 10, address_limit: 2 });
  });

  const REFUSALS = [
    [{ label: 'x'.repeat(31) }, 'label', 'text_too_long'],
    [{ addressText: ' ' }, 'addressText', 'text_required'],
    [{ doorDetails: { flat: 'x'.repeat(21) } }, 'doorDetails.flat', 'text_too_long'],
    [{ doorDetails: { phone: '12' } }, 'doorDetails.phone', 'phone_invalid'],
    [{ pickupHours: { days: [], fromHour: 9, toHour: 18 } }, 'pickupHours', 'pickup_days_required'],
    [{ lat: 48.85, lng: 2.35 }, 'lat', 'outside_romania'],
  ];
  for (const [fields, expectedField, expectedCode] of REFUSALS) {
    it(`refuses ${expectedField} with ${expectedCode}`, async () => {
      const user = await server.createRecycler();
      const { error } = (await user.post('/addresses', { ...ADDRESS_FIELDS, ...fields })).body;
      assert.deepEqual([error.field, error.code], [expectedField, expectedCode]);
    });
  }
});
