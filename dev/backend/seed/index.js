import { DAY_MS, HOUR_MS, MINUTE_MS } from '@naveta/rules';
import { createAddress } from '@naveta/server/src/features/addresses/service.js';
import { markNotificationsRead } from '@naveta/server/src/features/notifications/service.js';
import {
  claimOrder,
  confirmOrder,
  pickUpOrder,
  postOrder,
} from '@naveta/server/src/features/orders/service.js';
import { rateOrder } from '@naveta/server/src/features/trust/ratings.js';

import { createAdjustableClock } from '../clock.js';
import { addFunds } from '../funds.js';
import { HOUSEHOLDS, PAST_PICKUPS, TEST_LOGINS, TEST_RECYCLER_ADDRESS } from './sampleData.js';

const COLLECTOR_FUNDS_BANI = 196_00;
const ACCOUNT_AGE_MS = 50 * DAY_MS;

function createUser({ models, clock }, attributes) {
  return models.User.create({ ...attributes, createdAt: clock.now() });
}

async function seedPickup(context, { recycler, collector }, pickup) {
  const { daysAgo, declaredCount, actualCount = declaredCount } = pickup;
  context.clock.setTime(Date.now() - daysAgo * DAY_MS);
  // Only the last pickup's notifications stay unread.
  for (const { id } of [recycler, collector]) await markNotificationsRead(context, { userId: id });

  const orderId = await postOrder(context, {
    ...TEST_RECYCLER_ADDRESS,
    declaredCount,
    userId: recycler.id,
  });
  const { version } = await context.models.Order.findByPk(orderId);
  context.clock.advance(35 * MINUTE_MS);
  await claimOrder(context, { orderId, userId: collector.id, version });
  context.clock.advance(HOUR_MS);
  await pickUpOrder(context, { orderId, userId: collector.id, actualCount });
  context.clock.advance(2 * MINUTE_MS);
  await confirmOrder(context, { orderId, userId: recycler.id, count: actualCount });

  const rating = actualCount === declaredCount ? 5 : 4;
  for (const { id } of [recycler, collector])
    await rateOrder(context, { orderId, userId: id, rating });
}

/** Creates the sample history through the real services. Runs inside the caller's transaction. */
export async function seedDatabase(serverContext) {
  const context = { ...serverContext, clock: createAdjustableClock() };

  context.clock.advance(-ACCOUNT_AGE_MS);
  const recycler = await createUser(context, TEST_LOGINS.recycler);
  const collector = await createUser(context, TEST_LOGINS.collector);
  await createAddress(context, {
    userId: recycler.id,
    fields: { ...TEST_RECYCLER_ADDRESS, label: 'Acasă' },
  });
  await addFunds(context, collector.id, COLLECTOR_FUNDS_BANI);
  for (const pickup of PAST_PICKUPS) await seedPickup(context, { recycler, collector }, pickup);

  for (const [index, { displayName, order }] of HOUSEHOLDS.entries()) {
    context.clock.setTime(Date.now() - (index + 1) * 40 * MINUTE_MS);
    const email = `${displayName.toLowerCase()}@example.com`;
    const user = await createUser(context, { email, displayName, activeRole: 'recycler' });
    await postOrder(context, { ...order, userId: user.id });
  }

  // Mail about past events would bury the first sign-in code.
  await context.models.OutboxMail.destroy({ where: {} });
}
