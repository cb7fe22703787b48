import { DAY_MS } from '@naveta/rules';

import {
  createClaimedOrder,
  createCompletedOrder,
  createDisputedOrder,
  createPickedUpOrder,
  getVisibleText,
  setOffline,
} from '../support/index.js';

/** Each order's `[age in days, bottle count]`. */
const PAST_ORDERS = [
  [33, 60],
  [20, 35],
  [14, 110],
  [7, 48],
  [1, 25],
  [0, 40],
];

async function createRecyclerWithHistory(server) {
  const recycler = await server.createRecycler();
  for (const [ageDays, declaredCount] of PAST_ORDERS) {
    const { order } = await createCompletedOrder(server, { recycler, declaredCount });
    await server.selectRows('UPDATE orders SET completed_at = $completedAt WHERE id = $id', {
      id: order.id,
      completedAt: new Date(Date.now() - ageDays * DAY_MS),
    });
  }
  await createClaimedOrder(server, { recycler });
  return recycler;
}

async function openUntilText(openApp, user, path, text) {
  const page = await openApp(user, { path });
  await getVisibleText(page, text).waitFor();
  return page;
}

async function openHelp({ server, openApp, t }, topic) {
  const recycler = await server.createRecycler();
  return openUntilText(openApp, recycler, `/help?topic=${topic}`, t('help:contact.title'));
}

export const screens = {
  async progress({ server, openApp, t }) {
    const recycler = await createRecyclerWithHistory(server);
    const page = await openUntilText(openApp, recycler, '/progress', t('progress:chart.title'));
    await getVisibleText(page, t('progress:currentOrders')).waitFor();
    return page;
  },

  async 'progress-empty-offline'({ server, openApp, t }) {
    const collector = await server.createCollector();
    const page = await openUntilText(openApp, collector, '/progress', t('progress:empty.title'));
    await setOffline(page, true);
    await page.getByTestId('offline-banner').waitFor();
    return page;
  },

  async notifications({ server, openApp, t }) {
    const { recycler } = await createDisputedOrder(server);
    await createCompletedOrder(server, { recycler });
    await recycler.post('/notifications/read', {});
    await createPickedUpOrder(server, { recycler, declaredCount: 120 });
    return openUntilText(openApp, recycler, '/notifications', t('notifications:markAllRead'));
  },

  async 'notifications-empty'({ server, openApp, t }) {
    const recycler = await server.createRecycler();
    return openUntilText(openApp, recycler, '/notifications', t('notifications:empty.title'));
  },

  'help-bottles': (fixtures) => openHelp(fixtures, 'bottles'),

  'help-money': (fixtures) => openHelp(fixtures, 'money'),

  async 'help-problems'(fixtures) {
    const page = await openHelp(fixtures, 'problems');
    await page.getByRole('button', { expanded: false }).first().click();
    await page.getByRole('button', { expanded: true }).waitFor();
    return page;
  },
};
