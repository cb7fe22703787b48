import { CLAIM_TIMEOUT_MS, HOUR_MS, MINUTE_MS } from '@naveta/rules';
import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../hooks/orders/useMyOrders';
import { advanceTime, pressButton } from '../support';
import {
  ADDRESS_TEXT,
  createScenario,
  NOTE,
  POSITION,
  readCacheText,
  readStorageText,
  renderOrder,
  setOrigin,
} from './support';

const CACHE_WRITE_DELAY_MS = 2000;
const PHONE = '+40712345678';
const MESSAGE_TEXT = 'The key is under the mat';
const PRIVATE_VALUES = [ADDRESS_TEXT, NOTE, PHONE, MESSAGE_TEXT, String(POSITION.lat)];

const findPrivateValues = (text) => PRIVATE_VALUES.filter((value) => text.includes(value));

/** Claims an order and reads its messages, so that every private value is cached and stored. */
async function renderCachedClaim() {
  const scenario = createScenario('open', { doorDetails: { flat: '12', phone: PHONE } });
  const { backend, recycler, order } = scenario;
  const app = await renderOrder('collector', scenario);
  await setOrigin(app, { lat: 44.43, lng: 26.1 });
  await pressButton('Claim');
  await screen.findByText(ADDRESS_TEXT);
  await backend.sendRequest(recycler, 'POST', `/orders/${order.id}/messages`, {
    text: MESSAGE_TEXT,
  });
  await app.navigate('Messages', { orderId: order.id });
  await screen.findByText(MESSAGE_TEXT);
  await app.goBack();
  await advanceTime(CACHE_WRITE_DELAY_MS);
  expect(findPrivateValues(await readStorageText())).toEqual(PRIVATE_VALUES);
  return { ...scenario, app };
}

async function expectNoPrivateValues(app) {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  expect(findPrivateValues(readCacheText(app))).toEqual([]);
  expect(findPrivateValues(await readStorageText())).toEqual([]);
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a release drops the private data even if no poll follows', async () => {
  const { app, backend } = await renderCachedClaim();
  backend.overrideRoute('GET /orders/mine', () => new Promise(() => {}));
  await pressButton('Release claim');
  await pressButton('Release');
  await screen.findByTestId('toast');
  await expectNoPrivateValues(app);
});

test.each([[['expire']], [['pickup', 'confirm']], [['pickup', 'dispute', 'void']]])(
  'the poll drops the private data after %j',
  async (actions) => {
    const { app, backend, order } = await renderCachedClaim();
    await app.goBack();
    for (const action of actions) backend.transitionOrder(order, action, { count: 40 });
    await advanceTime(POLL_INTERVAL_MS);
    await expectNoPrivateValues(app);
  },
);

test('an expiry drops the private data of the order on screen', async () => {
  const { app, backend, order } = await renderCachedClaim();
  backend.transitionOrder(order, 'expire');
  await advanceTime(POLL_INTERVAL_MS);
  await expectNoPrivateValues(app);
  expect(screen.queryByText(ADDRESS_TEXT)).toBeNull();
});

describe('while offline', () => {
  async function stayOffline(durationMs) {
    const { app } = await renderCachedClaim();
    await app.setOffline(true);
    jest.setSystemTime(Date.now() + durationMs);
    await advanceTime(MINUTE_MS);
    return app;
  }

  test('the address stays until the deadline', async () => {
    await stayOffline(CLAIM_TIMEOUT_MS - HOUR_MS);
    expect(screen.getByText(ADDRESS_TEXT)).toBeOnTheScreen();
  });

  test('the deadline drops the private data', async () => {
    await expectNoPrivateValues(await stayOffline(CLAIM_TIMEOUT_MS));
  });
});
