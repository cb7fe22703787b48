import { importSampleExtract } from '@naveta/dev/places/sampleExtract.js';
import { calculateDistanceKm } from '@naveta/rules';

import { expect, fetchOrder, getVisibleText, test } from '../support/index.js';
import { dragMap, readCamera } from '../support/map.js';

async function openFilledForm({ server, openApp }, addressText) {
  const recycler = await server.createRecycler();
  const page = await openApp(recycler, { path: '/new-order' });
  await page.getByLabel('Number of bottles').fill('50');
  await page.getByLabel('Pickup address').fill(addressText);
  return { recycler, page };
}

/** Presses Submit, and resolves with the stored order once its screen has opened. */
async function submitOrder({ recycler, page }) {
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.waitForURL(/\/orders\//);
  return fetchOrder(recycler, { id: page.url().split('/').at(-1) });
}

test('check 1, order reward: 50 bottles and an address make an open order worth 10.00 RON', async ({
  server,
  openApp,
}) => {
  const { recycler, page } = await openFilledForm(
    { server, openApp },
    'Strada Lipscani 21, București',
  );
  await expect(getVisibleText(page, '10.00 RON')).toBeVisible();

  const order = await submitOrder({ recycler, page });

  expect(order).toMatchObject({ status: 'open', declaredCount: 50 });
  await expect(getVisibleText(page, 'Open', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, '10.00 RON').first()).toBeVisible();
});

test('the preview of what collectors see has no house number', async ({ server, openApp }) => {
  const { page } = await openFilledForm({ server, openApp }, 'Strada Petru Rareș 5, Hârlău 705100');

  await expect(getVisibleText(page, 'Collectors will see:')).toHaveText(
    'Collectors will see: Strada Petru Rareș, Hârlău',
  );
});

test('a suggested house gives an exact pin and keeps the typed flat', async ({
  server,
  openApp,
}) => {
  await importSampleExtract(server.context);
  const form = await openFilledForm({ server, openApp }, 'str. eminescu 7, bl. A3, ap. 12');

  await form.page.getByRole('button', { name: 'Strada Mihai Eminescu 7, București' }).click();

  expect(await submitOrder(form)).toMatchObject({
    addressText: 'Strada Mihai Eminescu 7, bl. A3, ap. 12, București',
    lat: expect.closeTo(44.447, 4),
    lng: expect.closeTo(26.1012, 4),
    approximate: false,
  });
});

test('an address with no match takes a manual pin and is stored as typed', async ({
  server,
  openApp,
}) => {
  const addressText = 'Qwzx nr.12,  ap. 3';
  const { recycler, page } = await openFilledForm({ server, openApp }, addressText);
  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByLabel('Town or street').fill('sibiu');
  await page
    .getByRole('button', { name: /^Sibiu/ })
    .first()
    .click();
  await page.getByTestId('map').click({ position: { x: 120, y: 300 } });
  await dragMap(page, { x: 60, y: 40 });
  const camera = await readCamera(page);
  await page.getByRole('button', { name: 'Confirm the pin' }).click();

  const order = await submitOrder({ recycler, page });

  expect(order).toMatchObject({
    addressText,
    areaText: expect.stringMatching(/Sibiu$/),
    approximate: false,
  });
  expect(calculateDistanceKm(order, camera)).toBeLessThan(0.005);
});

test('the draft survives a reload', async ({ server, openApp }) => {
  const { page } = await openFilledForm({ server, openApp }, 'Strada Lipscani 21, București');

  await page.reload();

  await expect(page.getByLabel('Number of bottles')).toHaveValue('50');
  await expect(page.getByLabel('Pickup address')).toHaveValue('Strada Lipscani 21, București');
});
