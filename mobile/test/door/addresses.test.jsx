import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeBackend, pressButton, renderApp } from '../support';
import { enterText } from './support';

const ADDRESS = {
  label: 'Cottage',
  addressText: 'Strada Lipscani 21, București',
  lat: 44.4311,
  lng: 26.0999,
  pickupHours: { days: [6], fromHour: 9, toHour: 10 },
};

async function openAddresses({ addressCount = 1 } = {}) {
  const backend = createFakeBackend();
  const user = backend.createUser();
  for (let index = 0; index < addressCount; index += 1) {
    await backend.sendRequest(user, 'POST', '/addresses', ADDRESS);
  }
  return { user, app: await renderApp({ backend, user, route: 'SavedAddresses' }) };
}

it('lists a new address with its door details and hours', async () => {
  await openAddresses({ addressCount: 0 });
  await pressButton('Add an address');
  await enterText('Pickup address', 'Strada Lipscani 21');
  await enterText('Flat', '7');
  fireEvent(screen.getByLabelText('Only at certain hours'), 'valueChange', true);
  await pressButton('End an hour later');
  await pressButton('Save');
  expect(await screen.findByText('Flat 7')).toBeOnTheScreen();
  expect(screen.getByText('Mon–Fri, 09:00–19:00')).toBeOnTheScreen();
});

it('keeps the pin when only the name is edited', async () => {
  const { user } = await openAddresses();
  await pressButton('Edit');
  await enterText('Name', 'Studio');
  await pressButton('Save');
  await screen.findByText('Studio');
  expect(user.savedAddresses).toMatchObject([{ lat: ADDRESS.lat, lng: ADDRESS.lng }]);
});

it('refuses a malformed phone number beside its field', async () => {
  await openAddresses();
  await pressButton('Edit');
  await enterText('Phone number', '0712');
  await pressButton('Save');
  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

it('refuses hours with no day', async () => {
  await openAddresses();
  await pressButton('Edit');
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Saturday' }));
  await pressButton('Save');
  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

it('does not let the start hour reach the end hour', async () => {
  await openAddresses();
  await pressButton('Edit');
  expect(await screen.findByRole('button', { name: 'Start an hour later' })).toBeDisabled();
});

it('asks before discarding an edit', async () => {
  await openAddresses();
  await pressButton('Edit');
  await enterText('Intercom', '007');
  await pressButton('Back');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

it('leaves an untouched form without a question', async () => {
  const { app } = await openAddresses();
  await pressButton('Edit');
  await screen.findByLabelText('Intercom');
  await pressButton('Back');
  expect(app.getCurrentRoute().name).toBe('SavedAddresses');
});

it('deletes an address after a confirmation', async () => {
  await openAddresses();
  await pressButton('Delete');
  await pressButton('Delete address');
  expect(await screen.findByText('No saved addresses')).toBeOnTheScreen();
});

it('says why an eleventh address cannot be added', async () => {
  await openAddresses({ addressCount: 10 });
  await screen.findByText(/already have 10 saved addresses/);
  expect(screen.getByRole('button', { name: 'Add an address' })).toBeDisabled();
});
