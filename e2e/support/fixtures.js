import { createDevelopmentApp } from '@naveta/dev/backend/developmentApp.js';
import { startTestServer } from '@naveta/server/test/support/testServer.js';
import { test as baseTest, expect } from '@playwright/test';

import { getLaunchOptions } from './chromium.js';
import { openPhone } from './phone.js';
import { createTranslator } from './translations.js';

export const test = baseTest.extend({
  launchOptions: [getLaunchOptions(), { scope: 'worker' }],

  language: ['en', { option: true }],

  /** The app's translation function for `language`. */
  t: async ({ language }, use) => use(await createTranslator(language)),

  /** The real backend with its worker and the stand-in servers, on a database of its own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  async server({}, use) {
    let stopServer;
    const server = await startTestServer({
      testContext: { after: (callback) => (stopServer = callback) },
      template: process.env.E2E_TEMPLATE_DATABASE,
      runWorker: true,
      wrapApp: createDevelopmentApp,
    });
    await use(server);
    await stopServer();
  },

  /**
   * `openApp(user, options)` returns the page of a new phone on which `user` is signed in, or
   * nobody if it is null. `options` go to `openPhone`. An uncaught error fails the test.
   */
  async openApp({ browser, language, server }, use) {
    const pages = [];
    const uncaughtErrors = [];
    await use((user, options) =>
      openPhone(browser, {
        appUrl: process.env.E2E_APP_URL,
        backendUrl: server.url,
        token: user?.token,
        language,
        ...options,
        beforeLoad(page) {
          pages.push(page);
          page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
          return options?.beforeLoad?.(page);
        },
      }),
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
