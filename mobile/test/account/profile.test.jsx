import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { darkTheme } from '../../styles/theme';
import { fillField, pressButton, waitForRoute } from '../support';
import { failRoute, pressLastButton, renderAsUser } from './support';

const IBAN = 'RO49AAAA1B31007593840000';

describe('the role', () => {
  test("switches from Profile, and opens the new role's home", async () => {
    const { app } = await renderAsUser('Profile');
    await pressButton('Switch to Collector');
    await waitForRoute(app, 'Map');
  });

  test('switches from the reopened Role picker', async () => {
    const { app } = await renderAsUser('Profile');
    await pressButton('Role, Recycler');
    await pressButton(/I pick bottles up/);
    await waitForRoute(app, 'Map');
  });

  test('is held by a claimed order, which the explanation opens', async () => {
    const { app, backend, user } = await renderAsUser('Profile');
    const order = backend.createOrder(user);
    const collector = backend.createUser({ activeRole: 'collector', balanceBani: 20_00 });
    backend.transitionOrder(order, 'claim', { collector });

    await pressButton('Switch to Collector');
    await screen.findByText(/You cannot switch role while your order at .* clears by itself on/);
    await pressButton('Open the order');
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: order.id } });
  });

  test('cannot be switched while offline', async () => {
    const { app } = await renderAsUser('Profile');
    await app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Switch to Collector' })).toBeDisabled();
  });
});

describe('the display name', () => {
  async function typeNewName() {
    const rendered = await renderAsUser('Profile');
    await pressButton('Display name, Ana Pop');
    await fillField('Display name', 'Ștefania');
    return rendered;
  }

  test('shows in Profile after a save', async () => {
    await typeNewName();
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Display name, Ștefania' })).toBeOnTheScreen();
  });

  test('stays in its field after a failed save', async () => {
    const { backend } = await typeNewName();
    failRoute(backend, 'PATCH /me', 'internal_error');
    await pressButton('Save');
    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ștefania');
  });

  test('is not discarded without a question', async () => {
    const { app } = await typeNewName();
    await app.goBack();
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('the bank account', () => {
  test('is saved with the display name as its first holder', async () => {
    const { app, user } = await renderAsUser('BankAccount');
    await fillField('IBAN', 'ro49 aaaa 1b31 0075 9384 0000');
    await pressButton('Save');
    await waitForRoute(app, 'Home');
    expect(user).toMatchObject({ iban: IBAN, holderName: 'Ana Pop' });
  });

  test('is not saved with a typing error in the IBAN', async () => {
    const { user } = await renderAsUser('BankAccount');
    await fillField('IBAN', 'RO49AAAA1B31007593840001');
    await pressButton('Save');
    await screen.findByText(/has a typing error/);
    expect(user.iban).toBeNull();
  });

  test('can be removed', async () => {
    await renderAsUser('Profile', { iban: IBAN });
    await pressButton('Bank account, RO49 •••• 0000');
    await pressButton('Remove this bank account');
    expect(await screen.findByText('Add an IBAN for withdrawals')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  async function selectOption(rowName, optionName) {
    await pressButton(rowName);
    await userEvent.press(await screen.findByRole('radio', { name: optionName }));
  }

  test('the language applies to the app and to the account', async () => {
    const { user } = await renderAsUser('Profile');
    await selectOption(/^Language/, 'Română');
    await screen.findByText('Ieși din cont');
    await waitFor(() => expect(user.language).toBe('ro'));
  });

  test('the theme applies at once', async () => {
    await renderAsUser('Profile');
    await selectOption(/^Theme/, 'Dark');
    expect(screen.getByText('Preferences')).toHaveStyle({ color: darkTheme.colors.text });
  });

  test('order e-mails can be switched off', async () => {
    const { user } = await renderAsUser('Profile');
    fireEvent(screen.getByLabelText('Order e-mails'), 'valueChange', false);
    await waitFor(() => expect(user.orderMailEnabled).toBe(false));
  });

  test('the e-mail switch moves back after a failed save', async () => {
    const { backend } = await renderAsUser('Profile');
    failRoute(backend, 'PATCH /me', 'internal_error');
    fireEvent(screen.getByLabelText('Order e-mails'), 'valueChange', false);
    await screen.findByText(/went wrong on our side/);
    const { value, on } = screen.getByLabelText('Order e-mails').props;
    // The native switch names its state `value` on iOS and `on` on Android.
    expect(value ?? on).toBe(true);
  });
});

test('signing out revokes the token, and opens Welcome', async () => {
  const { app, backend } = await renderAsUser('Profile');
  await pressButton('Sign out');
  await pressLastButton('Sign out');
  await waitForRoute(app, 'Welcome');
  await waitFor(() => expect(backend.store.userIdsByToken.size).toBe(0));
});
