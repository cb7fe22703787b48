import { createThrowawayDatabase } from '@naveta/dev/backend/databases.js';
import { startNodeProcess } from '@naveta/dev/backend/nodeProcess.js';
import { TEST_LOGINS } from '@naveta/dev/backend/seed/sampleData.js';

import { expect, getVisibleText, test } from '../support/index.js';

let database;
let command;

test.beforeEach(async () => {
  database = await createThrowawayDatabase({ migrate: false });
  const environment = { ...process.env, DATABASE_URL: database.url, PORT: '0' };
  command = startNodeProcess(['dev/backend/main.js'], environment);
});

test.afterEach(async () => {
  await command.stop();
  await database.drop();
});

test('npm run dev serves the app, where a test login finds its seeded earnings', async ({
  page,
}) => {
  // Includes Metro's first build.
  test.setTimeout(900_000);
  const [, appUrl] = await command.waitForOutput(/App +(http\S+)\n/);

  await page.goto(appUrl);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(TEST_LOGINS.recycler.email);
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  const [, code] = await command.waitForOutput(/Sign-in code for \S+: (\d{6})/);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);

  await expect(getVisibleText(page, '76.80 RON').first()).toBeVisible();
});
