import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function fetchWallet(user) {
  return (await user.get('/wallet')).body;
}

/** Records the pickup of `count` bottles on the claimed order that `page` shows. */
export async function recordPickup(page, count) {
  await getButton(page, 'Picked up').click();
  await page.getByLabel('Actual count').fill(String(count));
  await getButton(page, 'Confirm pickup').click();
  await expect(page.getByText('Waiting for confirmation')).toBeVisible();
}
