import {
  VIEWPORTS,
  createClaimedOrder,
  createOpenOrder,
  createPickedUpOrder,
  expect,
  getVisibleText,
  sendClaim,
  sendOrderAction,
  setOffline,
  test,
} from '../support/index.js';
import { scaleText } from '../support/layout.js';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Opens Home with a claimed order, and waits until the order is in the stored cache. */
async function openCachedHome({ server, openApp }) {
  const { recycler, order } = await createClaimedOrder(server);
  const page = await openApp(recycler);
  await expect.poll(() => readStorage(page)).toContain(order.addressText);
  return page;
}

test('Home paints from the cache while no request is answered', async ({ server, openApp }) => {
  const page = await openCachedHome({ server, openApp });
  await page.route(`${server.url}/**`, () => {});

  await page.reload();

  await expect(getVisibleText(page, 'Claimed', { exact: true })).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('a server that never answers raises the Offline banner', async ({ server, openApp }) => {
  const page = await openCachedHome({ server, openApp });
  await page.route(`${server.url}/**`, () => {});
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toContainText('Offline');
});

test('a cold start in airplane mode recovers by itself', async ({ server, openApp }) => {
  const page = await openCachedHome({ server, openApp });
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toContainText('Updated');

  await setOffline(page, false);

  await expect(page.getByTestId('offline-banner')).toBeHidden();
});

test('a revoked session leaves nothing of its user on the phone', async ({ server, openApp }) => {
  const page = await openCachedHome({ server, openApp });
  await server.selectRows('DELETE FROM sessions');
  await expect.poll(() => readStorage(page)).not.toContain('naveta/user/');
  await expect(page).toHaveURL(/\/welcome$/);
});

test('an order event raises a toast that opens the order', async ({ server, openApp }) => {
  const { recycler, collector, order } = await createOpenOrder(server);
  const page = await openApp(recycler);
  await expect.poll(() => readStorage(page)).toContain('unreadCount');

  await sendClaim(collector, order);
  await page.getByTestId('toast').getByText('A collector claimed your order').click();

  await expect(page).toHaveURL(`/orders/${order.id}`);
});

test('the totals and the badge follow a completion without a pull', async ({ server, openApp }) => {
  const { recycler, collector, order } = await createPickedUpOrder(server);
  const page = await openApp(collector, { path: '/progress' });
  await expect(page.getByTestId('progress-total')).toHaveText(/^0/);

  await sendOrderAction(recycler, order, 'confirm', { count: 40 });

  await expect(page.getByTestId('progress-total')).toHaveText(/^40/);
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('"Confirmă predarea" shows whole at 200% text on a 320-point screen', async ({
  server,
  openApp,
}) => {
  const { recycler, order } = await createPickedUpOrder(server);
  const page = await openApp(recycler, {
    path: `/orders/${order.id}`,
    language: 'ro',
    viewport: VIEWPORTS.small,
  });
  const label = page
    .getByRole('button', { name: 'Confirmă predarea', exact: true })
    .getByText('Confirmă predarea');
  await label.waitFor();

  await scaleText(page, 2);

  await expect(label).toHaveCSS('font-size', '32px');
  await expect(label).toBeInViewport({ ratio: 1 });
  expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  expect(await label.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});

test('content ends fully drawn when motion is not reduced', async ({ server, openApp }) => {
  const page = await openApp(await server.createRecycler(), {
    path: '/notifications',
    reducedMotion: 'no-preference',
  });
  const emptyState = getVisibleText(page, 'No notifications yet').locator('..');
  await expect(emptyState).toHaveCSS('opacity', '1');
});
