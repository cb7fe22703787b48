import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  fetchOrder,
  getVisibleText,
  sendClaim,
  sendOrderAction,
  setOffline,
} from '../support/index.js';

const DOOR_FIELDS = {
  doorDetails: {
    block: 'Q4',
    stair: 'B',
    floor: '3',
    flat: '23',
    intercom: '023C',
    phone: '0712345678',
  },
  pickupHours: { days: [1, 2, 3, 4, 5], fromHour: 9, toHour: 18 },
  stairsWithoutLift: true,
};
const LONG_NAME = 'Alexandru-Constantin Dumitrescu';

async function createConversation(server) {
  const parties = await createClaimedOrder(server, DOOR_FIELDS);
  const messages = [
    ['collector', { phrase: 'ten_minutes_away' }],
    ['recycler', { text: 'Intrarea este prin spatele blocului, lângă farmacie. Sunt trei saci.' }],
    ['collector', { phrase: 'at_intercom' }],
    ['recycler', { phrase: 'coming_down' }],
  ];
  for (const [role, body] of messages) {
    await sendOrderAction(parties[role], parties.order, 'messages', body);
  }
  return parties;
}

async function createRecyclerWithAddress(server) {
  const recycler = await server.createRecycler();
  const fields = { ...ORDER_FIELDS, ...DOOR_FIELDS, label: 'Acasă' };
  return { recycler, address: (await recycler.post('/addresses', fields)).body };
}

export const screens = {
  async 'order-cards'({ server, openApp, t }) {
    const reputation = { completedPickupCount: 24, ratingCount: 20, ratingSum: 96 };
    const recycler = await server.createRecycler(reputation);
    const { collector, order } = await createClaimedOrder(server, {
      recycler,
      ...DOOR_FIELDS,
      bagsOutside: true,
    });
    await sendOrderAction(recycler, order, 'messages', { phrase: 'at_home' });
    const page = await openApp(collector, { path: `/orders/${order.id}` });
    await page.getByRole('heading', { name: t('door:details.title'), exact: true }).waitFor();
    return page;
  },

  async conversation({ server, openApp }) {
    const { collector, order } = await createConversation(server);
    const page = await openApp(collector, { path: `/orders/${order.id}/messages` });
    await page.getByText('Sunt trei saci').waitFor();
    return page;
  },

  async 'conversation-empty'({ server, openApp, t }) {
    const collector = await server.createCollector({ displayName: LONG_NAME });
    const { recycler, order } = await createClaimedOrder(server, { collector });
    const page = await openApp(recycler, { path: `/orders/${order.id}/messages` });
    await page.getByText(t('door:messages.emptyTitle')).waitFor();
    return page;
  },

  async 'conversation-offline'({ server, openApp, t }) {
    const { recycler, order } = await createConversation(server);
    const page = await openApp(recycler, { path: `/orders/${order.id}/messages` });
    await page.getByText('Sunt trei saci').waitFor();
    await page.getByRole('textbox').fill('Liftul nu merge');
    await setOffline(page, true);
    await page.getByText(t('door:messages.offline')).waitFor();
    return page;
  },

  async 'conversation-ended'({ server, openApp, t }) {
    const { collector, order } = await createCompletedOrder(server);
    const page = await openApp(collector, { path: `/orders/${order.id}/messages` });
    await page.getByText(t('door:messages.endedTitle')).waitFor();
    return page;
  },

  async rating({ server, openApp, t }) {
    const { recycler, order } = await createCompletedOrder(server);
    const page = await openApp(recycler, { path: `/orders/${order.id}` });
    await page.getByRole('radio', { name: t('door:rating.stars', { count: 4 }) }).click();
    await page.getByRole('button', { name: t('door:rating.send') }).waitFor();
    return page;
  },

  async report({ server, openApp, t }) {
    const { recycler, order } = await createClaimedOrder(server);
    const page = await openApp(recycler, { path: `/orders/${order.id}` });
    await page.getByRole('button', { name: t('door:report.title.collector') }).click();
    await page.getByRole('radio', { name: t('door:report.kinds.unsafe') }).click();
    await page.getByText(t('door:report.emergency')).waitFor();
    return page;
  },

  async 'report-sent'(fixtures) {
    const page = await screens.report(fixtures);
    await page.getByRole('button', { name: fixtures.t('door:report.send') }).click();
    await page.getByText(fixtures.t('door:report.sentTitle')).waitFor();
    return page;
  },

  async 'block-sheet'({ server, openApp, t }) {
    const { recycler, collector, order } = await createClaimedOrder(server);
    await sendOrderAction(collector, order, 'release');
    await sendClaim(
      await server.createCollector({ displayName: 'Sorin' }),
      await fetchOrder(recycler, order),
    );
    const page = await openApp(recycler, { path: `/orders/${order.id}` });
    await page.getByRole('button', { name: t('door:block.title.collector') }).click();
    await page.getByText(t('door:block.orderContinues')).waitFor();
    return page;
  },

  async blocked({ server, openApp }) {
    const recycler = await server.createRecycler();
    for (const displayName of [LONG_NAME, 'Mihai']) {
      const collector = await server.createCollector({ displayName });
      const { order } = await createCompletedOrder(server, { recycler, collector });
      await sendOrderAction(recycler, order, 'block');
    }
    const page = await openApp(recycler, { path: '/blocked' });
    await getVisibleText(page, LONG_NAME).waitFor();
    return page;
  },

  async 'blocked-empty'({ server, openApp, t }) {
    const page = await openApp(await server.createRecycler(), { path: '/blocked' });
    await page.getByText(t('door:blocked.emptyTitle')).waitFor();
    return page;
  },

  async addresses({ server, openApp }) {
    const { recycler } = await createRecyclerWithAddress(server);
    await recycler.post('/addresses', {
      addressText: 'Nr. 349, Poienile Izei',
      lat: 47.7,
      lng: 24.117,
    });
    const page = await openApp(recycler, { path: '/addresses' });
    await getVisibleText(page, 'Poienile Izei').waitFor();
    return page;
  },

  async 'addresses-empty'({ server, openApp, t }) {
    const page = await openApp(await server.createRecycler(), { path: '/addresses' });
    await page.getByText(t('door:addresses.emptyTitle')).waitFor();
    return page;
  },

  async 'address-form'({ server, openApp, t }) {
    const { recycler, address } = await createRecyclerWithAddress(server);
    const page = await openApp(recycler, { path: `/addresses/edit/${address.id}` });
    await page.getByText(t('door:hours.privacy')).waitFor();
    return page;
  },
};
