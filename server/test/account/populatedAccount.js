import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { requestCode, signInByEmail, signInByProvider } from '../auth/signInSteps.js';
import { applyDecision, createWithdrawal, generateIban, sendDeposit } from '../money/support.js';
import { assertSuccess } from '../support/assertions.js';
import { createOpenOrder, createPickedUpOrder, sendOrderAction } from '../support/orders.js';

export const PERSONAL_DATA = {
  email: 'smaranda.brancoveanu@example.com',
  displayName: 'Smaranda',
  subject: 'apple-subject-001',
  street: 'Zorelelor',
  lat: 44.426812,
  lng: 26.102538,
  note: 'the dog is friendly',
  intercom: 'interfon-23C',
  phone: '+40722333444',
  pushToken: 'push-token-001',
  rejectedIban: generateIban(),
};
export const PAID_WITHDRAWAL = { iban: generateIban(), holderName: 'S. Cantacuzino' };

const { email, displayName, subject, street, lat, lng, note, intercom, phone } = PERSONAL_DATA;
const HOME = {
  addressText: `Strada ${street} 17, ap. 23, București`,
  lat,
  lng,
  doorDetails: { intercom, phone },
};
/** Goes into every free-text field, whoever writes it. */
const FREE_TEXT = `${displayName} (${email}) lives at ${street} 17`;

async function signUp(server) {
  const refusal = await signInByProvider(server, 'apple', {
    email,
    subject,
    isEmailVerified: false,
  });
  const user = await signInByEmail(server, email, {
    linkToken: refusal.body.error.details.linkToken,
  });
  assertSuccess(
    await user.patch('/me', {
      displayName,
      activeRole: 'recycler',
      pushToken: PERSONAL_DATA.pushToken,
    }),
  );
  return user;
}

async function runOrders(server, recycler) {
  const sendAction = async (user, order, action, body) =>
    assertSuccess(
      await sendOrderAction(user, order, action, body, { idempotencyKey: randomUUID() }),
    );

  assertSuccess(await recycler.post('/addresses', { ...HOME, label: street }));
  const { order: cancelledOrder } = await createOpenOrder(server, { recycler, ...HOME, note });
  await sendAction(recycler, cancelledOrder, 'cancel');

  const { collector, order } = await createPickedUpOrder(server, { recycler, ...HOME, note });
  for (const party of [recycler, collector]) {
    await sendAction(party, order, 'messages', { text: FREE_TEXT });
    await sendAction(party, order, 'report', { kind: 'other', details: FREE_TEXT });
  }
  await sendAction(recycler, order, 'dispute', { reason: FREE_TEXT });
  await applyDecision(server, 'resolve_dispute', order.id, 40, FREE_TEXT);
  await sendAction(collector, order, 'rating', { rating: 4 });
  await sendAction(collector, order, 'block');
  return { collector, order };
}

/** Deposits, and then withdraws everything, after one rejection. */
async function moveMoney(server, user) {
  assert.equal(assertSuccess(await sendDeposit(user)).status, 'done');
  const rejected = await createWithdrawal(server, { user, iban: PERSONAL_DATA.rejectedIban });
  await applyDecision(server, 'reject_withdrawal', rejected.withdrawal.id, FREE_TEXT);
  const paid = await createWithdrawal(server, { user, amountBani: 104_00, ...PAID_WITHDRAWAL });
  await applyDecision(server, 'pay_withdrawal', paid.withdrawal.id, 'BANK-0001');
}

/** Creates an account that has used every feature, and that nothing keeps from being deleted. */
export async function createPopulatedAccount(server) {
  const user = await signUp(server);
  const { collector, order } = await runOrders(server, user);
  await moveMoney(server, user);
  await applyDecision(server, 'suspend_user', user.id, FREE_TEXT);
  await applyDecision(server, 'reinstate_user', user.id, FREE_TEXT);
  // Two sign-ins are left unfinished.
  await requestCode(server, email);
  await signInByProvider(server, 'google', { email, givenName: displayName });
  return { user, collector, order };
}
