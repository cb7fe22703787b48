import {
  ORDER_FIELDS,
  createClaimedOrder,
  createOpenOrder,
  createPickedUpOrder,
  expect,
  getVisibleText,
  setOffline,
  test,
} from '../support/index.js';
import { fetchWallet, getButton, recordPickup } from '../support/orderSteps.js';

const getOrderRoute = (order) => ({ path: `/orders/${order.id}` });

/** Goes into airplane mode once `order` is in the stored cache, then starts the app cold. */
async function restartOffline(page, order) {
  await page.waitForFunction((id) => JSON.stringify(localStorage).includes(id), order.id);
  await setOffline(page, true);
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
}

/** Holds each page's claim until all of `pages` have sent theirs. */
async function synchronizeClaims(pages) {
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/claim', async (route) => {
      heldRoutes.push(route);
      if (heldRoutes.length < pages.length) return;
      await Promise.all(heldRoutes.map((heldRoute) => heldRoute.continue()));
    });
  }
}

test('check 3, insufficient funds: Claim is disabled, and 10.00 RON is needed', async ({
  server,
  openApp,
}) => {
  const collector = await server.createCollector({ balanceBani: 5_00 });
  const { order } = await createOpenOrder(server, { collector });

  const page = await openApp(collector, getOrderRoute(order));

  await expect(getButton(page, 'Claim')).toBeDisabled();
  await expect(getVisibleText(page, '10.00 RON is needed')).toBeVisible();
});

test('check 4, claim: 10.00 RON is reserved, and the full address appears', async ({
  server,
  openApp,
}) => {
  const collector = await server.createCollector({ balanceBani: 20_00 });
  const { order } = await createOpenOrder(server, { collector });
  const page = await openApp(collector, getOrderRoute(order));
  await expect(getButton(page, 'Claim')).toBeEnabled();
  await expect(page.getByText(ORDER_FIELDS.addressText)).toHaveCount(0);

  await getButton(page, 'Claim').click();

  await expect(getVisibleText(page, ORDER_FIELDS.addressText)).toBeVisible();
  await expect(getVisibleText(page, ORDER_FIELDS.note)).toBeVisible();
  await expect(page.getByTestId('order-summary')).toContainText('Reserved10.00 RON');
  expect(await fetchWallet(collector)).toMatchObject({ balanceBani: 20_00, reservedBani: 10_00 });
});

test('check 5, competing claims: one succeeds, and the other sees "Order already taken"', async ({
  server,
  openApp,
}) => {
  const { collector, order } = await createOpenOrder(server);
  const collectors = [collector, await server.createCollector()];
  const pages = await Promise.all(collectors.map((user) => openApp(user, getOrderRoute(order))));
  await synchronizeClaims(pages);

  const outcomes = await Promise.all(
    pages.map(async (page) => {
      await getButton(page, 'Claim').click();
      return getVisibleText(page, /Order already taken|The order is yours/).textContent();
    }),
  );

  expect(outcomes.toSorted()).toEqual(['Order already taken', 'The order is yours']);
  const loser = collectors[outcomes.indexOf('Order already taken')];
  expect(await fetchWallet(loser)).toMatchObject({ reservedBani: 0 });
});

test('check 6, full completion: 8.00 RON to the recycler and a 2.00 RON fee', async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createClaimedOrder(server);
  await recordPickup(await openApp(collector, getOrderRoute(order)), 40);
  const page = await openApp(recycler, getOrderRoute(order));

  await getButton(page, 'Confirm handover').click();

  await expect(page.getByTestId('celebration')).toContainText('+8.00 RON');
  expect(await fetchWallet(recycler)).toMatchObject({ balanceBani: 8_00 });
  const wallet = await fetchWallet(collector);
  expect(wallet).toMatchObject({ balanceBani: 90_00, reservedBani: 0 });
  expect(wallet.transactions).toContainEqual(
    expect.objectContaining({ type: 'platform_fee', amountBani: -2_00 }),
  );
});

test('check 7, short count: 6.00 RON to the recycler and 2.50 RON refunded', async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createClaimedOrder(server);
  const collectorPage = await openApp(collector, getOrderRoute(order));
  await recordPickup(collectorPage, 30);
  const recyclerPage = await openApp(recycler, getOrderRoute(order));
  await expect(recyclerPage.getByLabel('Bottles handed over')).toHaveValue('30');

  await getButton(recyclerPage, 'Confirm handover').click();

  await expect(recyclerPage.getByTestId('celebration')).toContainText('+6.00 RON');
  await expect(collectorPage.getByTestId('receipt')).toContainText('Refunded2.50 RON');
  expect(await fetchWallet(recycler)).toMatchObject({ balanceBani: 6_00 });
  expect(await fetchWallet(collector)).toMatchObject({ balanceBani: 92_50, reservedBani: 0 });
});

test('check 12, offline: the preview shows the cached order with Claim disabled', async ({
  server,
  openApp,
}) => {
  const { collector, order } = await createOpenOrder(server);
  const page = await openApp(collector);
  await restartOffline(page, order);

  await getButton(page, 'Show list').click();
  await page.getByTestId('nearby-order').click();

  await expect(getVisibleText(page, 'Open', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Claim')).toBeDisabled();
  await expect(getVisibleText(page, 'You need a connection to claim.')).toBeVisible();
});

test('check 12, offline: the detail shows the cached status with Confirm disabled', async ({
  server,
  openApp,
}) => {
  const { recycler, order } = await createPickedUpOrder(server);
  const page = await openApp(recycler, getOrderRoute(order));

  await restartOffline(page, order);

  await expect(page.getByTestId('order-summary')).toContainText('Picked up');
  await expect(getButton(page, 'Confirm handover')).toBeDisabled();
  await setOffline(page, false);
  await expect(getButton(page, 'Confirm handover')).toBeEnabled();
});

test('check 12, offline: the claimed order keeps its address and Navigate', async ({
  server,
  openApp,
}) => {
  const { collector, order } = await createClaimedOrder(server);
  const page = await openApp(collector, getOrderRoute(order));

  await restartOffline(page, order);

  await expect(page.getByTestId('order-summary')).toContainText('Claimed');
  await expect(getVisibleText(page, ORDER_FIELDS.addressText)).toBeVisible();
  await expect(getButton(page, 'Navigate')).toBeEnabled();
  await expect(getButton(page, 'Picked up')).toBeDisabled();
  await expect(getButton(page, 'Release claim')).toBeDisabled();
});
