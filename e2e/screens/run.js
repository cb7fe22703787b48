import { createClaimedOrder, sendClaim, sendOrderAction, setOffline } from '../support/index.js';
import { createRunOrders } from '../support/runs.js';

async function createClaimedRun(server) {
  const collector = await server.createCollector();
  const stops = await createRunOrders(server);
  for (const { order } of stops) await sendClaim(collector, order);
  return { collector, stops };
}

async function openSuggestion({ openApp, t }, collector) {
  const page = await openApp(collector, { path: '/run' });
  await page.getByRole('button', { name: t('door:run.suggest') }).click();
  return page;
}

const waitForReturnPoint = (page, t) => page.getByText(t('door:run.returnPoint.title')).waitFor();

export const screens = {
  async empty({ server, openApp, t }) {
    const page = await openApp(await server.createCollector(), { path: '/run' });
    await page.getByText(t('door:run.emptyTitle')).waitFor();
    return page;
  },

  async 'three-stops'({ server, openApp, t }) {
    const { collector, stops } = await createClaimedRun(server);
    await sendOrderAction(stops[1].recycler, stops[1].order, 'messages', { phrase: 'at_home' });
    await sendOrderAction(stops[2].recycler, stops[2].order, 'request-release');
    const page = await openApp(collector, { path: '/run' });
    await waitForReturnPoint(page, t);
    return page;
  },

  async 'offline-supermarket'({ server, openApp, t }) {
    await createRunOrders(server);
    const { collector } = await createClaimedOrder(server, { lat: 44.4471, lng: 26.0995 });
    const page = await openApp(collector, { path: '/run' });
    await waitForReturnPoint(page, t);
    await setOffline(page, true);
    await page.getByTestId('offline-banner').waitFor();
    return page;
  },

  async collected({ server, openApp, t }) {
    const { collector, stops } = await createClaimedRun(server);
    for (const { order } of stops) {
      await sendOrderAction(collector, order, 'pickup', { actualCount: order.declaredCount });
    }
    const page = await openApp(collector, { path: '/run' });
    await waitForReturnPoint(page, t);
    return page;
  },

  async suggestion(fixtures) {
    const { server, t } = fixtures;
    await createRunOrders(server);
    const page = await openSuggestion(fixtures, await server.createCollector());
    await waitForReturnPoint(page, t);
    return page;
  },

  async 'suggestion-lost-order'(fixtures) {
    const { server, t } = fixtures;
    const stops = await createRunOrders(server);
    const page = await openSuggestion(fixtures, await server.createCollector());
    await waitForReturnPoint(page, t);
    await sendClaim(await server.createCollector(), stops[1].order);
    await page.getByRole('button', { name: t('door:suggestion.claim', { count: 3 }) }).click();
    await page.getByRole('button', { name: t('door:suggestion.replace') }).waitFor();
    return page;
  },

  async 'suggestion-no-funds'(fixtures) {
    const { server, t } = fixtures;
    await createRunOrders(server);
    const page = await openSuggestion(fixtures, await server.createCollector({ balanceBani: 0 }));
    await page.getByText(t('door:suggestion.empty.insufficient_funds.title')).waitFor();
    return page;
  },
};
