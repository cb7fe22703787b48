import {
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  createPickedUpOrder,
  getVisibleText,
  sendClaim,
  sendOrderAction,
  setOffline,
} from '../support/index.js';

const DETAILED_ORDER = {
  doorDetails: { block: 'Q4', stair: 'B', floor: '3', flat: '23', phone: '0712 345 678' },
  pickupHours: { days: [1, 2, 3, 4, 5], fromHour: 9, toHour: 20 },
  mostlyGlass: true,
  stairsWithoutLift: true,
};

/** Opens the scenario's order as its user in `role`, and waits until it has loaded. */
async function openOrder({ openApp, t }, role, scenario) {
  const page = await openApp(scenario[role], { path: `/orders/${scenario.order.id}` });
  await page
    .getByTestId('timeline')
    .or(page.getByText(t('orders:preview.terms.title')))
    .waitFor();
  return page;
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openModal(page, buttonName) {
  await clickButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
  return page;
}

/** Creates two users who share two completed orders. The recycler also has a cancelled one. */
async function createHistory(server) {
  const { recycler, collector, order } = await createOpenOrder(server, { declaredCount: 15 });
  await sendOrderAction(recycler, order, 'cancel');
  await createCompletedOrder(server, { recycler, collector, declaredCount: 120 });
  await createCompletedOrder(server, { recycler, collector });
  return { recycler, collector };
}

const homeScreens = {
  async 'home-empty'({ server, openApp, t }) {
    const page = await openApp(await server.createRecycler());
    await page.getByText(t('orders:home.empty')).waitFor();
    return page;
  },

  async 'home-active'({ server, openApp, t }) {
    const parties = await createHistory(server);
    await createPickedUpOrder(server, parties);
    await createOpenOrder(server, { ...parties, declaredCount: 75 });
    const page = await openApp(parties.recycler);
    await page.getByText(t('orders:home.active')).waitFor();
    return page;
  },

  async history({ server, openApp, t }) {
    const page = await openApp((await createHistory(server)).recycler, { path: '/history' });
    await getVisibleText(page, t('common:bottles', { count: 15 })).waitFor();
    return page;
  },

  async 'history-empty'({ server, openApp, t }) {
    const page = await openApp(await server.createCollector(), { path: '/history' });
    await page.getByText(t('orders:history.emptyTitle.all')).waitFor();
    return page;
  },
};

const recyclerScreens = {
  async 'detail-open'(fixtures) {
    return openOrder(fixtures, 'recycler', await createOpenOrder(fixtures.server));
  },

  async 'cancel-dialog'(fixtures) {
    const page = await recyclerScreens['detail-open'](fixtures);
    return openModal(page, fixtures.t('orders:cancel.open'));
  },

  async 'detail-claimed'(fixtures) {
    return openOrder(
      fixtures,
      'recycler',
      await createClaimedOrder(fixtures.server, DETAILED_ORDER),
    );
  },

  async 'detail-question'(fixtures) {
    const scenario = await createClaimedOrder(fixtures.server);
    await sendOrderAction(scenario.collector, scenario.order, 'release', { reason: 'nobody_home' });
    return openOrder(fixtures, 'recycler', scenario);
  },

  async handover(fixtures) {
    return openOrder(
      fixtures,
      'recycler',
      await createPickedUpOrder(fixtures.server, { actualCount: 44 }),
    );
  },

  async 'handover-warning'(fixtures) {
    const page = await recyclerScreens.handover(fixtures);
    await clickButton(page, fixtures.t('orders:count.decrease'));
    return openModal(page, fixtures.t('orders:handover.submit'));
  },

  async 'problem-sheet'(fixtures) {
    return openModal(await recyclerScreens.handover(fixtures), fixtures.t('orders:problem.title'));
  },

  async paid(fixtures) {
    return openOrder(fixtures, 'recycler', await createCompletedOrder(fixtures.server));
  },
};

const collectorScreens = {
  async preview({ server, openApp, t }) {
    const page = await openApp((await createOpenOrder(server, DETAILED_ORDER)).collector);
    await clickButton(page, t('map:views.list.show'));
    await page.getByTestId('nearby-order').click();
    await page.getByText(t('orders:preview.terms.title')).waitFor();
    return page;
  },

  async 'preview-low-balance'(fixtures) {
    const collector = await fixtures.server.createCollector({ balanceBani: 5_00 });
    return openOrder(fixtures, 'collector', await createOpenOrder(fixtures.server, { collector }));
  },

  async 'already-taken'(fixtures) {
    const { server, t } = fixtures;
    const scenario = await createOpenOrder(server);
    const page = await openOrder(fixtures, 'collector', scenario);
    await page.route('**/claim', async (route) => {
      await sendClaim(await server.createCollector(), scenario.order);
      await route.continue();
    });
    await clickButton(page, t('orders:preview.claim'));
    await page.getByText(t('errors:order_taken')).waitFor();
    return page;
  },

  async claimed(fixtures) {
    return openOrder(
      fixtures,
      'collector',
      await createClaimedOrder(fixtures.server, DETAILED_ORDER),
    );
  },

  async 'claimed-offline'(fixtures) {
    const page = await openOrder(fixtures, 'collector', await createClaimedOrder(fixtures.server));
    await setOffline(page, true);
    await page.getByTestId('offline-banner').waitFor();
    return page;
  },

  async 'pickup-sheet'(fixtures) {
    const page = await collectorScreens.claimed(fixtures);
    await openModal(page, fixtures.t('orders:pickup.open'));
    await page.getByLabel(fixtures.t('orders:pickup.count')).fill('30');
    return page;
  },

  async 'release-sheet'(fixtures) {
    return openModal(await collectorScreens.claimed(fixtures), fixtures.t('orders:release.open'));
  },

  async disputed(fixtures) {
    const scenario = await createPickedUpOrder(fixtures.server);
    const problem = { reason: 'O sacoșă a rămas la ușă', count: 32 };
    await sendOrderAction(scenario.recycler, scenario.order, 'dispute', problem);
    return openOrder(fixtures, 'collector', scenario);
  },

  async receipt(fixtures) {
    return openOrder(
      fixtures,
      'collector',
      await createCompletedOrder(fixtures.server, { actualCount: 30 }),
    );
  },
};

export const screens = { ...homeScreens, ...recyclerScreens, ...collectorScreens };
