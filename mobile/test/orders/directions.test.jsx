import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressButton } from '../support';
import { createScenario, findButton, renderOrder } from './support';

const POINT = '44.435678,26.102345';

function buildMapsAppUrl(destination) {
  return Platform.select({
    ios: `maps://?daddr=${destination}`,
    android: `geo:${POINT}?q=${destination}`,
  });
}

const listOpenedUrls = () => Linking.openURL.mock.calls.map(([url]) => url);

async function pressNavigate(orderFields) {
  await renderOrder('collector', createScenario('claimed', orderFields));
  await pressButton('Navigate');
}

beforeEach(() => {
  Linking.canOpenURL.mockResolvedValue(false);
  Linking.openURL.mockResolvedValue(true);
});

test('Navigate opens the maps app on the exact pin, although canOpenURL answers false', async () => {
  await pressNavigate();
  expect(listOpenedUrls()).toEqual([buildMapsAppUrl(POINT)]);
});

test('without a maps app Navigate opens an https map', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found to handle the intent'));
  await pressNavigate();
  expect(listOpenedUrls()[1]).toBe(`https://www.google.com/maps/dir/?api=1&destination=${POINT}`);
});

test('Navigate reports when neither URL opens', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found to handle the intent'));
  await pressNavigate();
  expect(await screen.findByTestId('toast')).toHaveTextContent(/No maps app could be opened/);
});

test.each([
  ['Strada Teiului 17, București', 'Strada Teiului 17, București'],
  [' Str. Teiului 17 & 19\n#2 ', 'Str. Teiului 17 & 19 #2, București'],
])('an approximate order at %j navigates to the text %j', async (addressText, expectedText) => {
  await pressNavigate({ approximate: true, addressText });
  expect(listOpenedUrls()).toEqual([buildMapsAppUrl(encodeURIComponent(expectedText))]);
});

test('Navigate works after a cold start without a connection', async () => {
  const scenario = createScenario('claimed');
  const app = await renderOrder('collector', scenario);
  await findButton('Navigate');
  await app.setOffline(true);
  await app.restart({ route: 'Order', params: { orderId: scenario.order.id } });
  await pressButton('Navigate');
  expect(listOpenedUrls()).toEqual([buildMapsAppUrl(POINT)]);
});
