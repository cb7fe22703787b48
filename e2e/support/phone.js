// A phone is a browser context: it has its own storage, language, theme, position and network.

import { TOKEN_STORAGE_KEY } from '@naveta/dev/app/browserTokenStore.js';
import { TIME_ZONE } from '@naveta/rules';

export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};
export const BUCHAREST_POSITION = { lat: 44.4355, lng: 26.1025 };

const LOCALES = { en: 'en-GB', ro: 'ro-RO' };

/**
 * Returns the page of a new phone, with the app open at `path`. A null `position` denies the
 * location permission. Other options go to Playwright's `browser.newContext`.
 */
export async function openPhone(
  browser,
  {
    appUrl,
    backendUrl,
    token,
    path = '/',
    language = 'en',
    theme = 'light',
    position = BUCHAREST_POSITION,
    beforeLoad,
    ...contextOptions
  },
) {
  const localStorage = token ? [{ name: TOKEN_STORAGE_KEY, value: token }] : [];
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: VIEWPORTS.regular,
    hasTouch: true,
    isMobile: true,
    locale: LOCALES[language],
    timezoneId: TIME_ZONE,
    colorScheme: theme,
    reducedMotion: 'reduce',
    permissions: position ? ['geolocation'] : [],
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript((url) => {
    globalThis.navetaBackendUrl = url;
  }, backendUrl);

  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(path);
  return page;
}

/** Switches airplane mode. The app's files still load, so `page.reload()` is a cold start. */
export async function setOffline(page, isOffline) {
  const context = page.context();
  const appFilesPattern = `${new URL(page.url()).origin}/**`;
  if (isOffline) {
    // Chromium takes a page that a route supplied for a public one, which must ask to call loopback.
    await context.grantPermissions(['local-network-access']);
    await context.route(appFilesPattern, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  } else {
    await context.unroute(appFilesPattern);
  }
  await context.setOffline(isOffline);
}

/** Like `getByText`, without the matches on inactive tabs and on screens lower in the stack. */
export function getVisibleText(page, text, options) {
  const exposedElements = page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)');
  return page.getByText(text, options).and(exposedElements).filter({ visible: true });
}
