import { calculateDistanceKm } from '@naveta/rules';

import {
  BUCHAREST_POSITION,
  createOpenOrder,
  expect,
  getVisibleText,
  setOffline,
  test,
} from '../support/index.js';
import { dragMap, readCamera, spreadOpenOrders } from '../support/map.js';

const CLUJ_CENTER = { lat: 46.77, lng: 23.6 };
const ORDER_PIN = { name: /^40 bottles, Strada Zorelelor/ };

async function measureCameraOffsetKm(page, point) {
  return calculateDistanceKm(await readCamera(page), point);
}

test('check 10, cancellation: the pin leaves an open map with no reload', async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createOpenOrder(server);
  const page = await openApp(collector);
  await expect(page.getByRole('button', ORDER_PIN)).toBeInViewport();

  await recycler.post(`/orders/${order.id}/cancel`);

  await expect(getVisibleText(page, 'No orders here right now')).toBeVisible({ timeout: 45_000 });
  await expect(page.getByRole('button', ORDER_PIN)).toHaveCount(0);
});

test('check 11, denied location: the app asks for a city and centres the map there', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createCollector(), { position: null });
  await expect(page.getByRole('heading', { name: 'Which city are you in?' })).toBeVisible();

  await page.getByLabel('City or village').fill('cluj napoca');
  await page.getByRole('button', { name: /^Cluj-Napoca/ }).click();

  await expect.poll(() => measureCameraOffsetKm(page, CLUJ_CENTER)).toBeLessThan(2);
});

test('distances are measured from the remembered city', async ({ server, openApp }) => {
  const { collector } = await createOpenOrder(server, { lat: 46.788, lng: 23.59 });
  const page = await openApp(collector, { position: null });
  await page.getByRole('button', { name: 'Cluj-Napoca' }).click();
  await page.getByRole('button', { name: 'Show list' }).click();

  await page.reload();

  await expect(page.getByTestId('nearby-order')).toContainText('2 km');
});

test('a pin shows a card that leads to the preview', async ({ server, openApp }) => {
  const { collector, order } = await createOpenOrder(server);
  const page = await openApp(collector);

  await page.getByRole('button', ORDER_PIN).click();
  await page.getByTestId('nearby-order').click();

  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('Recentre returns a dragged map to the device position', async ({ server, openApp }) => {
  const { collector } = await createOpenOrder(server);
  const page = await openApp(collector);
  await page.getByRole('button', ORDER_PIN).waitFor();
  await dragMap(page, { x: 200, y: 200 });
  await expect.poll(() => measureCameraOffsetKm(page, BUCHAREST_POSITION)).toBeGreaterThan(1);

  await page.getByRole('button', { name: 'Recentre' }).click();

  await expect.poll(() => measureCameraOffsetKm(page, BUCHAREST_POSITION)).toBeLessThan(0.1);
});

test('the list pages past the first 200 orders to the farthest one', async ({
  server,
  openApp,
}) => {
  await spreadOpenOrders(server, { center: BUCHAREST_POSITION, count: 420, radiusKm: 10 });
  const { collector } = await createOpenOrder(server, { declaredCount: 333, lat: 44.565 });
  const page = await openApp(collector);
  await page.getByRole('button', { name: 'Show list' }).click();

  await expect(async () => {
    await page.getByTestId('paged-list').evaluate((list) => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(getVisibleText(page, '333 bottles')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await expect(getVisibleText(page, '421 open orders')).toBeVisible();
});

test('cached pins show after a cold start in airplane mode', async ({ server, openApp }) => {
  const { collector, order } = await createOpenOrder(server);
  const page = await openApp(collector);
  await page.waitForFunction((orderId) => JSON.stringify(localStorage).includes(orderId), order.id);

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByRole('button', ORDER_PIN)).toBeInViewport();
});

test('the map requests nothing but the app and its backend', async ({ server, openApp }) => {
  const { collector } = await createOpenOrder(server);
  const origins = new Set();
  const page = await openApp(collector, {
    beforeLoad: (newPage) =>
      newPage.on('request', (request) => origins.add(new URL(request.url()).origin)),
  });

  await page.locator('[data-name="București"]').waitFor();

  expect(origins).toEqual(new Set([new URL(page.url()).origin, new URL(server.url).origin]));
});
