import { screen } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';
import { NEARBY_REFRESH_INTERVAL_MS } from '../../hooks/map/useNearbyOrders';
import { advanceTime } from '../support';
import { BUCHAREST, buildOrderGrid, createMarket, dragMapTo, mockDevice, openMap } from './support';

jest.mock('expo-location');

const ORDER_COUNT = 2000;
const ORDER_FIELDS = buildOrderGrid(ORDER_COUNT, 0.002);

function listMarkerProps() {
  return screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props);
}

/** Returns the number of orders that a marker stands for. The origin has no label. */
function countOrders({ accessibilityLabel }) {
  if (!accessibilityLabel) return 0;
  const clusterMatch = /^([\d,]+) orders? here$/.exec(accessibilityLabel);
  return clusterMatch ? Number(clusterMatch[1].replace(',', '')) : 1;
}

let market;

beforeEach(async () => {
  jest.useFakeTimers();
  mockDevice();
  market = createMarket(ORDER_FIELDS);
  await openMap(market);
});

test('2,000 orders make at most 100 markers at every zoom', async () => {
  for (let zoom = 10; zoom <= 18; zoom += 1) {
    await dragMapTo({ ...BUCHAREST, zoom });
    await advanceTime(100);
    expect(listMarkerProps().length).toBeGreaterThan(1);
    expect(listMarkerProps().length).toBeLessThanOrEqual(100);
  }
});

test('no marker tracks view changes', () => {
  const values = listMarkerProps().map((props) => props.tracksViewChanges);
  expect(new Set(values)).toEqual(new Set([false]));
});

test("the server's counts stand for every order past the first 200", async () => {
  await dragMapTo({ ...BUCHAREST, zoom: 12 });
  const total = listMarkerProps().reduce((sum, props) => sum + countOrders(props), 0);
  expect(total).toBe(ORDER_COUNT);
});

test('zooming in on a counted district loads its pins', async () => {
  const [cornerOrder] = ORDER_FIELDS;
  await dragMapTo({ ...cornerOrder, zoom: 17 });
  expect(await screen.findByLabelText(`40 bottles, ${cornerOrder.areaText}`)).toBeOnTheScreen();
});

test('an unchanged refresh remounts and re-renders no marker', async () => {
  await advanceTime(1000);
  // Any render or mount gives a marker a new props object.
  const previousProps = new Set(listMarkerProps());
  market.backend.requests.length = 0;
  await advanceTime(NEARBY_REFRESH_INTERVAL_MS + 1000);
  expect(market.backend.requests.map(({ path }) => path)).toContain('/orders');
  expect(listMarkerProps().filter((props) => previousProps.has(props))).toHaveLength(
    previousProps.size,
  );
});
