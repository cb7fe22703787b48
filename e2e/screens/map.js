import { importSampleExtract } from '@naveta/dev/places/sampleExtract.js';

import {
  BUCHAREST_POSITION,
  createClaimedOrder,
  createCompletedOrder,
  ORDER_FIELDS,
  postOrder,
  setOffline,
} from '../support/index.js';
import { dragMap, spreadOpenOrders } from '../support/map.js';

async function openMap(
  { server, openApp },
  { count = 40, radiusKm = 6, balanceBani = 100_00, hasClaim = false } = {},
) {
  const collector = await server.createCollector({ balanceBani });
  await spreadOpenOrders(server, { center: BUCHAREST_POSITION, count, radiusKm });
  if (hasClaim) await createClaimedOrder(server, { collector, lat: 44.441, lng: 26.121 });
  const page = await openApp(collector);
  await page.getByTestId('map-marker').nth(5).waitFor({ state: 'attached' });
  return page;
}

async function openForm({ server, openApp, t }, { addressText } = {}) {
  const page = await openApp(await server.createRecycler(), { path: '/new-order' });
  await page.getByRole('button', { name: t('map:form.submit') }).waitFor();
  if (addressText) {
    await page.getByLabel(t('map:form.count.label')).fill('50');
    await page.getByLabel(t('map:address.label')).fill(addressText);
  }
  return page;
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export const screens = {
  pins: (fixtures) => openMap(fixtures),

  async 'claim-and-low-balance'(fixtures) {
    const page = await openMap(fixtures, { balanceBani: 28_00, hasClaim: true });
    await page.getByTestId('claim-tile').waitFor();
    return page;
  },

  async 'dense-and-moved'(fixtures) {
    const page = await openMap(fixtures, { count: 2000, radiusKm: 9 });
    await page.getByTestId('map').press('-');
    await page.getByTestId('map').press('-');
    await dragMap(page, { x: 200, y: 120 });
    await page.getByRole('button', { name: fixtures.t('map:searchArea') }).waitFor();
    return page;
  },

  async 'selected-pin'({ server, openApp, t }) {
    const recycler = await server.createRecycler();
    await postOrder(recycler, { lat: 44.43, lng: 26.11, mostlyGlass: true });
    await postOrder(recycler, { lat: 44.43, lng: 26.11, mostlyGlass: true, declaredCount: 60 });
    await postOrder(recycler, { lat: 44.436, lng: 26.09, declaredCount: 25 });
    const page = await openApp(await server.createCollector({ balanceBani: 100_00 }));
    await clickButton(page, t('map:markers.cluster', { count: 2 }));
    await page.getByTestId('nearby-order').waitFor();
    return page;
  },

  async list(fixtures) {
    const page = await openMap(fixtures, { balanceBani: 35_00, hasClaim: true });
    await clickButton(page, fixtures.t('map:views.list.show'));
    await page.getByTestId('nearby-order').first().waitFor();
    return page;
  },

  async 'filters-without-results'(fixtures) {
    const page = await openMap(fixtures);
    await clickButton(page, fixtures.t('map:filters.title'));
    await page.getByRole('radio', { name: '200+' }).click();
    await page.getByText(fixtures.t('map:empty.filtered')).waitFor();
    return page;
  },

  async offline(fixtures) {
    const page = await openMap(fixtures);
    await setOffline(page, true);
    await page.getByTestId('offline-banner').waitFor();
    return page;
  },

  async empty({ server, openApp, t }) {
    const page = await openApp(await server.createCollector(), {
      position: { lat: 46.07, lng: 23.58 },
    });
    await page.getByText(t('map:empty.title')).waitFor();
    return page;
  },

  async 'city-prompt'({ server, openApp, t }) {
    const page = await openApp(await server.createCollector(), { position: null });
    await page.getByText(t('map:city.question')).waitFor();
    return page;
  },

  async 'city-sheet'(fixtures) {
    const page = await openMap(fixtures);
    await clickButton(page, fixtures.t('map:toolbar.nearYou'));
    await page.getByLabel(fixtures.t('map:city.field')).fill('targu');
    await page.getByRole('button', { name: 'Târgu Mureș' }).waitFor();
    return page;
  },

  'new-order': (fixtures) => openForm(fixtures),

  async 'new-order-errors'(fixtures) {
    const page = await openForm(fixtures);
    await clickButton(page, fixtures.t('map:form.submit'));
    await page.getByRole('alert').first().waitFor();
    return page;
  },

  async 'new-order-suggestions'(fixtures) {
    await importSampleExtract(fixtures.server.context);
    const page = await openForm(fixtures, { addressText: 'str. eminescu 5' });
    await page.getByText(fixtures.t('map:address.privacy')).waitFor();
    return page;
  },

  async 'new-order-details'(fixtures) {
    const { t } = fixtures;
    const page = await openForm(fixtures, { addressText: 'Strada Petru Rareș 5, Hârlău' });
    await page.getByLabel(t('map:address.label')).press('Enter');
    for (const name of ['note', 'door', 'hours', 'load']) {
      await clickButton(page, t(`map:form.details.${name}.title`));
    }
    await page.getByRole('switch', { name: t('door:hours.switch') }).click();
    await page.getByText(t('map:address.privacy')).waitFor();
    return page;
  },

  async 'new-order-repeat'({ server, openApp, t }) {
    const { recycler, order } = await createCompletedOrder(server, { mostlyGlass: true });
    await recycler.post('/addresses', { ...ORDER_FIELDS, label: 'Acasă' });
    await recycler.post('/addresses', {
      ...ORDER_FIELDS,
      addressText: 'Calea Moșilor 8, București',
    });
    const page = await openApp(recycler, { path: `/new-order?repeatOrderId=${order.id}` });
    await page.getByText(t('map:address.privacy')).waitFor();
    return page;
  },

  async 'replace-draft'({ server, openApp, t }) {
    const { recycler, order } = await createCompletedOrder(server);
    const page = await openApp(recycler, { path: '/new-order' });
    await page.getByLabel(t('map:form.count.label')).fill('75');
    await page.goto(`${page.url()}?repeatOrderId=${order.id}`);
    await page.getByText(t('map:draft.replace.title')).waitFor();
    return page;
  },

  async 'pin-picker'(fixtures) {
    const page = await openForm(fixtures, { addressText: 'Qwzx 12' });
    await clickButton(page, fixtures.t('map:form.submit'));
    await page.getByText(fixtures.t('map:picker.unmatched')).waitFor();
    return page;
  },
};
