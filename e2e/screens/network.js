// The states of a request that is pending or has failed.

import { createClaimedOrder, getVisibleText } from '../support/index.js';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function leavePending() {}

function sendServerError(route) {
  const error = { code: 'internal_error', message: 'Internal error.' };
  return route.fulfill({ status: 500, headers: CORS_HEADERS, json: { error } });
}

/** Opens `path` as `user`, with `handleRoute` answering the backend's `apiPath`. */
async function openIntercepted({ server, openApp }, { user, path, apiPath, handleRoute }) {
  const isIntercepted = ({ origin, pathname }) => origin === server.url && pathname === apiPath;
  return openApp(user ?? (await server.createCollector()), {
    path,
    beforeLoad: (page) => page.route(isIntercepted, handleRoute),
  });
}

async function openFailed(fixtures, options) {
  const page = await openIntercepted(fixtures, { ...options, handleRoute: sendServerError });
  await page.getByRole('button', { name: fixtures.t('common:actions.retry') }).waitFor();
  return page;
}

export const screens = {
  async 'map-locating'({ server, openApp, t }) {
    const page = await openApp(await server.createCollector(), {
      beforeLoad: (newPage) =>
        newPage.addInitScript(() => {
          navigator.permissions.query = () => new Promise(() => {});
        }),
    });
    await getVisibleText(page, t('map:location.locating')).waitFor();
    return page;
  },

  'map-error': (fixtures) => openFailed(fixtures, { path: '/map', apiPath: '/orders' }),

  async 'wallet-loading'(fixtures) {
    const options = { path: '/wallet', apiPath: '/wallet', handleRoute: leavePending };
    const page = await openIntercepted(fixtures, options);
    await page.getByLabel(fixtures.t('common:loading')).first().waitFor();
    return page;
  },

  'wallet-error': (fixtures) => openFailed(fixtures, { path: '/wallet', apiPath: '/wallet' }),

  async 'messages-error'(fixtures) {
    const { collector, order } = await createClaimedOrder(fixtures.server);
    const path = `/orders/${order.id}/messages`;
    return openFailed(fixtures, { user: collector, path, apiPath: path });
  },

  async 'deposits-unavailable'(fixtures) {
    const { body: settings } = await fixtures.server.anonymous.get('/settings');
    const page = await openIntercepted(fixtures, {
      path: '/wallet/deposit',
      apiPath: '/settings',
      handleRoute: (route) =>
        route.fulfill({ headers: CORS_HEADERS, json: { ...settings, payments: null } }),
    });
    await getVisibleText(page, fixtures.t('wallet:deposit.unavailable.title')).waitFor();
    return page;
  },
};
