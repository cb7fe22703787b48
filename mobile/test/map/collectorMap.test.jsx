import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { NEARBY_REFRESH_INTERVAL_MS } from '../../hooks/map/useNearbyOrders';
import { advanceTime, pressButton } from '../support';
import {
  BUCHAREST,
  createMarket,
  dragMapTo,
  IASI,
  mockDevice,
  openMap,
  pressMarker,
  signalMapReady,
  turnOnSwitch,
} from './support';

jest.mock('expo-location');

const NEAR_ORDER = { lat: 44.44, lng: 26.103, declaredCount: 40, areaText: 'Strada Mică' };
const FAR_ORDER = { lat: 44.481, lng: 26.103, declaredCount: 120, areaText: 'Strada Mare' };
const NEAR_PIN = '40 bottles, Strada Mică';
const FAR_PIN = '120 bottles, Strada Mare';

function countMapRequests({ requests }) {
  return requests.filter(({ path }) => path === '/orders').length;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockDevice();
});

describe('pins', () => {
  test('a pin shows its bottle count', async () => {
    await openMap(createMarket([FAR_ORDER]));
    expect(await screen.findByLabelText(FAR_PIN)).toHaveTextContent(/120$/);
  });

  test('a pin opens a card that leads to the preview', async () => {
    const market = createMarket([NEAR_ORDER, FAR_ORDER]);
    const app = await openMap(market);
    await pressMarker(FAR_PIN);
    await userEvent.press(screen.getByTestId('nearby-order'));
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Order',
      params: { orderId: market.orders[1].id },
    });
  });

  test('the card pages through orders that share one point', async () => {
    await openMap(createMarket([NEAR_ORDER, { ...NEAR_ORDER, declaredCount: 75 }]));
    await pressMarker('2 orders here');
    await pressButton('Next order');
    expect(screen.getByTestId('nearby-order')).toHaveTextContent(/75 bottles/);
  });

  test("the collector's own claim has a pin that opens it", async () => {
    const market = createMarket([NEAR_ORDER]);
    market.backend.transitionOrder(market.orders[0], 'claim', { collector: market.user });
    const app = await openMap(market);
    await pressMarker(`Your claim: ${NEAR_PIN}`);
    expect(app.getCurrentRoute().name).toBe('Order');
  });
});

describe('refresh', () => {
  test('the timer removes the pin and the card of a cancelled order', async () => {
    const market = createMarket([NEAR_ORDER]);
    await openMap(market);
    await pressMarker(NEAR_PIN);
    market.backend.transitionOrder(market.orders[0], 'cancel');
    await advanceTime(NEARBY_REFRESH_INTERVAL_MS + 1000);
    expect(screen.queryByLabelText(NEAR_PIN)).toBeNull();
    expect(screen.queryByTestId('nearby-order')).toBeNull();
  });

  test('the timer stops on another tab', async () => {
    const app = await openMap(createMarket());
    await app.navigate('Wallet');
    await advanceTime(3 * NEARBY_REFRESH_INTERVAL_MS);
    expect(countMapRequests(app.backend)).toBe(1);
  });

  test('returning to the tab refreshes at once', async () => {
    const app = await openMap(createMarket());
    await app.navigate('Wallet');
    await app.navigate('Map');
    await advanceTime(100);
    expect(countMapRequests(app.backend)).toBe(2);
  });
});

describe('search', () => {
  test('"Search this area" loads the orders around the centre of the map', async () => {
    await openMap(createMarket([{ ...FAR_ORDER, ...IASI }]));
    await dragMapTo({ ...IASI, zoom: 13 });
    await pressButton('Search this area');
    expect(await screen.findByLabelText(FAR_PIN)).toBeOnTheScreen();
  });

  test('Recentre returns to the orders around the collector', async () => {
    await openMap(createMarket([NEAR_ORDER]));
    await dragMapTo({ ...IASI, zoom: 13 });
    await pressButton('Search this area');
    await screen.findByText('No orders here right now');
    await pressButton('Recentre');
    expect(await screen.findByLabelText(NEAR_PIN)).toBeOnTheScreen();
  });

  test('the minimum-bottles filter hides smaller orders', async () => {
    await openMap(createMarket([NEAR_ORDER, FAR_ORDER]));
    await pressButton('Filters');
    await userEvent.press(screen.getByRole('radio', { name: '100+' }));
    await pressButton('Done');
    await screen.findByText('1 open order');
    expect(screen.getByLabelText(FAR_PIN)).toBeOnTheScreen();
    expect(screen.queryByLabelText(NEAR_PIN)).toBeNull();
  });

  test('"Available now" hides an order whose hours are later', async () => {
    jest.setSystemTime(new Date('2026-10-19T07:00:00Z'));
    const pickupHours = { days: [1], fromHour: 18, toHour: 20 };
    await openMap(createMarket([{ ...NEAR_ORDER, pickupHours }]));
    await pressButton('Filters');
    await turnOnSwitch('Available now');
    await pressButton('Done');
    expect(await screen.findByText('No orders match your filters')).toBeOnTheScreen();
  });

  test('the list gives count, profit, area and distance, nearest first', async () => {
    await openMap(createMarket([FAR_ORDER, NEAR_ORDER]));
    await pressButton('Show list');
    const [firstRow, secondRow] = await screen.findAllByTestId('nearby-order');
    expect(firstRow).toHaveTextContent(/40 bottles.*10\.00.RON.*Strada Mică.*440.m/);
    expect(secondRow).toHaveTextContent(/120 bottles.*30\.00.RON.*Strada Mare.*5.km/);
  });
});

describe('balance banner', () => {
  test('warns when the funds cannot cover the largest visible order', async () => {
    await openMap(createMarket([NEAR_ORDER, FAR_ORDER], { balanceBani: 20_00 }));
    await screen.findByLabelText(FAR_PIN);
    expect(screen.getByTestId('balance-banner')).toHaveTextContent(
      /20\.00.RON available.*Not enough for 120 bottles/,
    );
  });

  test('ignores an order that is out of view', async () => {
    await openMap(createMarket([NEAR_ORDER, FAR_ORDER], { balanceBani: 20_00 }));
    await dragMapTo({ ...BUCHAREST, zoom: 16 });
    expect(screen.queryByText(/Not enough/)).toBeNull();
  });

  test('leaves out reserved funds', async () => {
    const market = createMarket([NEAR_ORDER], { balanceBani: 35_00 });
    market.backend.transitionOrder(market.orders[0], 'claim', { collector: market.user });
    await openMap(market);
    expect(screen.getByText('25.00 RON available')).toBeOnTheScreen();
  });

  test('opens Deposit with the shortfall', async () => {
    const app = await openMap(createMarket([FAR_ORDER], { balanceBani: 20_00 }));
    await screen.findByLabelText(FAR_PIN);
    await userEvent.press(screen.getByTestId('balance-banner'));
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Deposit', params: { neededBani: 10_00 } });
  });
});

describe('a cold start without a connection', () => {
  async function restartOffline({ position } = {}) {
    const app = await openMap(createMarket([NEAR_ORDER]));
    await app.setOffline(true);
    mockDevice({ position });
    await app.restart();
    await signalMapReady();
    await screen.findByTestId('offline-banner');
  }

  test('shows the cached pins', async () => {
    await restartOffline();
    expect(screen.getByLabelText(NEAR_PIN)).toBeOnTheScreen();
  });

  test('shows the cached list, with distances from a new position', async () => {
    await restartOffline({ position: { lat: 44.422, lng: 26.103 } });
    await pressButton('Show list');
    await waitFor(() => expect(screen.getByTestId('nearby-order')).toHaveTextContent(/2.km/));
  });
});
