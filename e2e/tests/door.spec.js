import {
  createClaimedOrder,
  expect,
  getVisibleText,
  postOrder,
  sendOrderAction,
  test,
} from '../support/index.js';
import { createRunOrders } from '../support/runs.js';

const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

test('a conversation: each side reads the phrases in their own language', async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createClaimedOrder(server);
  const path = `/orders/${order.id}`;
  const collectorPage = await openApp(collector, { path });
  const recyclerPage = await openApp(recycler, { path, language: 'ro' });

  await clickButton(collectorPage, 'Messages');
  await clickButton(collectorPage, "I'm at the intercom");

  await clickButton(recyclerPage, 'Mesaje, 1 mesaj nou');
  await expect(recyclerPage.getByRole('article')).toContainText('Sunt la interfon');
  await recyclerPage.getByRole('textbox', { name: 'Mesaj' }).fill('Urcă la etajul 3 <b>');
  await clickButton(recyclerPage, 'Trimite');

  await expect(getVisibleText(collectorPage, 'Urcă la etajul 3 <b>')).toBeVisible();
  await expect(collectorPage.getByRole('article').first()).toHaveAccessibleName(/^You, .*, read:/);
});

test("a block: the collector loses sight of the home's orders until it is undone", async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createClaimedOrder(server);
  await sendOrderAction(collector, order, 'release');
  await postOrder(await server.createRecycler(), { declaredCount: 75 });

  const recyclerPage = await openApp(recycler, { path: `/orders/${order.id}` });
  await clickButton(recyclerPage, 'Block collector');
  await clickButton(recyclerPage, 'Block');
  await clickButton(recyclerPage, 'Done');

  async function openOrderList() {
    const page = await openApp(collector);
    await clickButton(page, 'Show list');
    await expect(getVisibleText(page, '75 bottles')).toBeVisible();
    return page;
  }
  await expect(getVisibleText(await openOrderList(), '40 bottles')).toHaveCount(0);

  await recyclerPage.goto('/blocked');
  await clickButton(recyclerPage, 'Unblock Mihai');
  await clickButton(recyclerPage, 'Yes, unblock');
  await expect(getVisibleText(recyclerPage, 'You have not blocked anyone')).toBeVisible();
  await expect(getVisibleText(await openOrderList(), '40 bottles')).toBeVisible();
});

test('a three-stop run goes from suggestion to payment', async ({ server, openApp }) => {
  test.slow();
  const stops = await createRunOrders(server);
  const collector = await server.createCollector({ balanceBani: 100_00 });
  const page = await openApp(collector);

  await page.getByRole('tab', { name: 'Run' }).click();
  await clickButton(page, 'Suggest a run');
  await expect(getVisibleText(page, '65.00 RON will be reserved.')).toBeVisible();
  await expect(page.getByText('Victoriei 25')).toHaveCount(0);
  await clickButton(page, 'Claim 3 orders');
  await expect(page.getByRole('heading', { name: 'Your run' })).toBeVisible();

  for (const { recycler, order } of stops) {
    const nextStop = page.getByRole('group', { name: 'Stop 1' });
    await expect(nextStop).toContainText(order.addressText);
    await clickButton(nextStop, 'See order');
    await clickButton(page, 'Picked up');
    await page.getByRole('textbox', { name: 'Actual count' }).fill(String(order.declaredCount));
    await clickButton(page, 'Confirm pickup');
    await expect(getVisibleText(page, 'Waiting for confirmation')).toBeVisible();
    await clickButton(page, 'Back');

    const recyclerPage = await openApp(recycler, { path: `/orders/${order.id}` });
    await clickButton(recyclerPage, 'Confirm handover');
    await expect(getVisibleText(recyclerPage, 'How was the collector?')).toBeVisible();
    expect((await recycler.get('/me')).body.balanceBani).toBe(order.declaredCount * 20);
  }

  await expect(page.getByRole('group', { name: 'Return the bottles' })).toContainText(
    'Return machine',
  );
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(getVisibleText(page, '35.00 RON').first()).toBeVisible();
  expect((await collector.get('/me')).body).toMatchObject({ balanceBani: 35_00, reservedBani: 0 });
});
