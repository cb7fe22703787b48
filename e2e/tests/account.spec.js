import { readFile } from 'node:fs/promises';

import {
  createClaimedOrder,
  expect,
  getVisibleText,
  sendOrderAction,
  test,
} from '../support/index.js';

const getButton = (page, name) => page.getByRole('button', { name });
const getTab = (page, name) => page.getByRole('tab', { name });

async function enterMailedCode(page, server, email) {
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.pressSequentially(server.mailbox.findSignInCode(email));
}

/** Returns the popup with the provider's login page. */
async function openProviderPopup(page, server, providerName) {
  await server.identityProvider.loadApp();
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, `Continue with ${providerName}`).click();
  return popupPromise;
}

async function logInAtProvider(popup, email) {
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByLabel('First name').fill('Ștefania');
  await getButton(popup, 'Continue').click();
}

test('check 8, role switch blocked: a claimed order blocks the switch until it is completed', async ({
  server,
  openApp,
}) => {
  const { recycler, collector, order } = await createClaimedOrder(server);
  const page = await openApp(collector);
  await getTab(page, 'Profile').click();

  await getButton(page, 'Switch to Recycler').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(
    `You cannot switch role while your order at ${order.areaText}`,
  );
  await getButton(dialog, 'Close').click();
  expect((await collector.get('/me')).body.activeRole).toBe('collector');

  await sendOrderAction(collector, order, 'pickup', { actualCount: 40 });
  await sendOrderAction(recycler, order, 'confirm', { count: 40 });

  await getButton(page, 'Switch to Recycler').click();
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  expect((await collector.get('/me')).body.activeRole).toBe('recycler');
});

test('e-mail sign-up survives a restart on the code screen', async ({ server, openApp }) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('Ana.Pop@Example.com');
  await getButton(page, 'Continue with e-mail').click();
  await expect(getVisibleText(page, 'ana.pop@example.com')).toBeVisible();
  await page.reload();

  await enterMailedCode(page, server, 'ana.pop@example.com');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana');
  await getButton(page, 'Continue').click();
  await getButton(page, /^Collector/).click();
  await expect(getTab(page, 'Run')).toBeVisible();
});

for (const providerName of ['Google', 'Apple']) {
  test(`sign-up with ${providerName} takes the first name from the provider`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(null);
    await logInAtProvider(
      await openProviderPopup(page, server, providerName),
      'stefania@gmail.com',
    );

    await getButton(page, /^Recycler/).click();
    await getTab(page, 'Profile').click();
    await expect(getButton(page, 'Display name, Ștefania')).toBeVisible();
  });
}

test('a provider joins an existing account only after the e-mail code', async ({
  server,
  openApp,
}) => {
  const { email } = await server.createCollector({ email: 'mihai@gmail.com' });
  const page = await openApp(null);
  await logInAtProvider(await openProviderPopup(page, server, 'Google'), email);

  await expect(getVisibleText(page, /confirm that this address is yours/)).toBeVisible();
  await enterMailedCode(page, server, email);
  await expect(getTab(page, 'Run')).toBeVisible();
  expect(await server.selectRows('SELECT provider FROM identities')).toEqual([
    { provider: 'google' },
  ]);
});

test('cancelling at the provider returns to Welcome with a retry', async ({ server, openApp }) => {
  const page = await openApp(null);
  await getButton(await openProviderPopup(page, server, 'Apple'), 'Cancel').click();
  await expect(page.getByRole('alert')).toHaveText('Sign-in was cancelled.');
  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('the export is a JSON file with the orders', async ({ server, openApp }) => {
  const { recycler, order } = await createClaimedOrder(server);
  const page = await openApp(recycler, { path: '/profile/privacy' });
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Export my data').click();

  const data = JSON.parse(await readFile(await (await downloadPromise).path(), 'utf8'));
  expect(data).toMatchObject({ user: { email: recycler.email }, orders: [{ id: order.id }] });
});

test('deleting an account gives up its remainder with consent', async ({ server, openApp }) => {
  const page = await openApp(await server.createRecycler({ balanceBani: 8_00 }), {
    path: '/profile',
  });
  await getButton(page, 'Privacy and security').click();
  await getButton(page, 'Delete my account').click();
  await page.getByRole('switch', { name: 'I give up the 8.00 RON in my wallet' }).click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete permanently').click();

  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  const remainders = await server.selectRows(
    'SELECT remainder_ron FROM operator.deleted_account_remainders',
  );
  expect(remainders).toEqual([{ remainder_ron: '8.00' }]);
});
