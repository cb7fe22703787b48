import { addFunds } from '@naveta/dev/backend/funds.js';

import {
  ORDER_FIELDS,
  createClaimedOrder,
  createCompletedOrder,
  createOpenOrder,
  expect,
  getVisibleText,
  test,
} from '../support/index.js';
import { fetchWallet, getButton, recordPickup } from '../support/orderSteps.js';

/** Signs a new person in by e-mail code, then gives their display name and picks their role. */
async function signUp(server, page, { email, displayName, roleName }) {
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Continue with e-mail').click();
  await expect.poll(() => server.mailbox.findSignInCode(email)).toBeTruthy();
  await page.getByLabel('Sign-in code').fill(server.mailbox.findSignInCode(email));
  await page.getByLabel('Display name').fill(displayName);
  await getButton(page, 'Continue').click();
  await page.getByRole('button', { name: roleName }).click();
}

test('the whole loop moves 40 bottles and 8.00 RON between two new people', async ({
  server,
  openApp,
}) => {
  test.slow();
  const addressText = 'Strada Zorelelor 17, București';
  const recyclerPage = await openApp(null);
  const collectorPage = await openApp(null);

  await test.step('the recycler signs in and posts', async () => {
    await signUp(server, recyclerPage, {
      email: 'ana@example.com',
      displayName: 'Ana',
      roleName: /^Recycler/,
    });
    await expect(recyclerPage.getByText('No orders yet – post your first pickup')).toBeVisible();
    await getButton(recyclerPage, 'New order').click();
    await recyclerPage.getByRole('textbox', { name: 'Number of bottles' }).fill('40');
    await recyclerPage.getByLabel('Pickup address').fill(addressText);
    await getButton(recyclerPage, 'Submit').click();
    await expect(recyclerPage.getByText('Waiting for a collector')).toBeVisible();
  });

  await test.step('the collector signs in and claims', async () => {
    const email = 'mihai@example.com';
    await signUp(server, collectorPage, { email, displayName: 'Mihai', roleName: /^Collector/ });
    const [{ id }] = await server.selectRows('SELECT id FROM users WHERE email = $email', {
      email,
    });
    await addFunds(server.context, id, 20_00);
    await getButton(collectorPage, 'Show list').click();
    await collectorPage.getByTestId('nearby-order').click();
    await getButton(collectorPage, 'Claim').click();
    await expect(getVisibleText(collectorPage, addressText)).toBeVisible();
    await expect(getVisibleText(recyclerPage, 'Mihai', { exact: true })).toBeVisible();
  });

  await test.step('the bottles change hands', async () => {
    await recordPickup(collectorPage, 40);
    await getButton(recyclerPage, 'Confirm handover').click();
    await expect(recyclerPage.getByTestId('celebration')).toContainText('+8.00 RON');
  });

  await test.step('both see the money move', async () => {
    await getButton(recyclerPage, 'Done').click();
    await expect(recyclerPage.getByTestId('home-balance')).toContainText('8.00 RON');
    await expect(recyclerPage.getByTestId('home-bottles')).toContainText('40');
    await expect(collectorPage.getByTestId('receipt')).toContainText('You paid10.00 RON');
  });
});

test('a returning household posts a repeat order within three taps of Home', async ({
  server,
  openApp,
}) => {
  const { recycler } = await createCompletedOrder(server);
  const page = await openApp(recycler);

  await getButton(page, /^Post again/).click();
  await getButton(page, 'Submit').click();

  await expect(page.getByText('Waiting for a collector')).toBeVisible();
  const { body } = await recycler.get('/orders/mine');
  expect(body.orders[0]).toMatchObject({ ...ORDER_FIELDS, status: 'open' });
});

test('nobody home: the collector releases, and the recycler is asked and can cancel', async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createClaimedOrder(server);
  const recyclerPage = await openApp(recycler);
  const collectorPage = await openApp(collector, { path: `/orders/${order.id}` });
  const readCollectorStorage = () => collectorPage.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readCollectorStorage).toContain(ORDER_FIELDS.addressText);

  await getButton(collectorPage, 'Release claim').click();
  await collectorPage.getByRole('radio', { name: 'Nobody home' }).click();
  await getButton(collectorPage, 'Release').click();
  await expect.poll(readCollectorStorage).not.toContain(ORDER_FIELDS.addressText);
  expect(await fetchWallet(collector)).toMatchObject({ reservedBani: 0 });

  await getButton(recyclerPage, /Were the bottles taken\?/)
    .and(recyclerPage.getByTestId('order-card'))
    .click();
  await expect(recyclerPage.getByText('Reason given: Nobody home')).toBeVisible();
  await getButton(recyclerPage, 'No, I still have them').click();
  await getButton(recyclerPage, 'Cancel order').click();
  await getButton(recyclerPage, 'Yes, cancel it').click();
  await expect(recyclerPage.getByTestId('receipt')).toContainText('Cancelled');
});

test('a collector who is short of funds deposits from the preview, returns and claims', async ({
  server,
  openApp,
}) => {
  const collector = await server.createCollector({ balanceBani: 5_00 });
  const { order } = await createOpenOrder(server, { collector });
  const page = await openApp(collector, { path: `/orders/${order.id}` });

  await getButton(page, 'Deposit').click();
  await getButton(page, 'Pay with Test Wallet').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Claim').click();

  await expect(getVisibleText(page, ORDER_FIELDS.addressText)).toBeVisible();
});

test('a claim whose reply is lost shows the claim, and reserves once', async ({
  server,
  openApp,
}) => {
  const { collector, order } = await createOpenOrder(server);
  const page = await openApp(collector, { path: `/orders/${order.id}` });
  await page.route('**/claim', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'Claim').click();

  await expect(getVisibleText(page, ORDER_FIELDS.addressText)).toBeVisible();
  expect(await fetchWallet(collector)).toMatchObject({ reservedBani: 10_00 });
});
