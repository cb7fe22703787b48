// The test logins of `npm run dev`, with their sample history. The README shows these states.

import { seedDatabase } from '@naveta/dev/backend/seed/index.js';
import { TEST_LOGINS, TEST_RECYCLER_ADDRESS } from '@naveta/dev/backend/seed/sampleData.js';
import { runInTransaction } from '@naveta/server/src/db/transactions.js';
import { createSession } from '@naveta/server/src/users/sessions.js';
import { createHttpClient } from '@naveta/server/test/support/httpClient.js';

import { createClaimedOrder, createPickedUpOrder, getVisibleText } from '../support/index.js';
import { waitForStableScreen } from '../support/screenStates.js';

async function signIn({ context, url }, { email }) {
  const { id } = await context.models.User.findOne({ where: { email } });
  const token = await createSession(context, id);
  return { id, token, ...createHttpClient(url, token) };
}

async function seedTestLogins(server) {
  await runInTransaction(server.context, () => seedDatabase(server.context));
  return {
    recycler: await signIn(server, TEST_LOGINS.recycler),
    collector: await signIn(server, TEST_LOGINS.collector),
  };
}

export const screens = {
  async home({ server, openApp, t }) {
    const users = await seedTestLogins(server);
    await createPickedUpOrder(server, { ...users, ...TEST_RECYCLER_ADDRESS, declaredCount: 60 });
    const page = await openApp(users.recycler);
    await getVisibleText(page, t('orders:attention.confirm')).waitFor();
    await page.getByTestId('home-earned').getByText('RON').waitFor();
    return page;
  },

  async map({ server, openApp }) {
    const { collector } = await seedTestLogins(server);
    const page = await openApp(collector);
    await page.getByTestId('map-marker').nth(5).waitFor({ state: 'attached' });
    await waitForStableScreen(page);
    await page.getByTestId('map').press('+');
    await waitForStableScreen(page);
    await page.getByRole('button', { name: 'Calea Moșilor' }).click();
    await page.getByTestId('nearby-order').waitFor();
    return page;
  },

  async claimed({ server, openApp, t }) {
    const users = await seedTestLogins(server);
    const { order } = await createClaimedOrder(server, {
      ...users,
      ...TEST_RECYCLER_ADDRESS,
      declaredCount: 60,
      note: null,
    });
    const page = await openApp(users.collector, { path: `/orders/${order.id}` });
    await page.getByText(t('door:details.title'), { exact: true }).waitFor();
    return page;
  },

  async progress({ server, openApp, t }) {
    const { recycler } = await seedTestLogins(server);
    const page = await openApp(recycler, { path: '/progress' });
    await getVisibleText(page, t('progress:chart.title')).waitFor();
    return page;
  },

  async wallet({ server, openApp }) {
    const { recycler } = await seedTestLogins(server);
    const page = await openApp(recycler, { path: '/wallet' });
    await page.getByTestId('wallet-event-earning').first().waitFor();
    return page;
  },
};
