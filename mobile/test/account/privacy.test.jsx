import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, waitForRoute } from '../support';
import { failRoute, pressLastButton, renderAsUser } from './support';

const findDeleteButton = () => screen.findByRole('button', { name: 'Delete my account' });

describe('Export my data', () => {
  async function exportData(shareFile) {
    const fileSharer = { shareFile, deleteFiles: async () => {} };
    await renderAsUser('Privacy', { email: 'ana@example.com' }, { fileSharer });
    await pressButton('Export my data');
  }

  test('shares a JSON file', async () => {
    const shareFile = jest.fn();
    await exportData(shareFile);
    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
    const [{ fileName, content }] = shareFile.mock.lastCall;
    expect(fileName).toMatch(/^naveta-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(content).user.email).toBe('ana@example.com');
  });

  test('reports a file that could not be written', async () => {
    await exportData(jest.fn().mockRejectedValue(new Error('No space left on device')));
    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});

describe('Sign out everywhere', () => {
  async function confirmSignOut() {
    await pressButton(/^Sign out everywhere/);
    await pressLastButton('Sign out everywhere');
  }

  test('ends the tokens, and opens Welcome', async () => {
    const { app, backend } = await renderAsUser('Privacy');
    await confirmSignOut();
    await waitForRoute(app, 'Welcome');
    expect(backend.store.userIdsByToken.size).toBe(0);
  });

  test('stays signed in if the backend did not confirm it', async () => {
    const { app, backend } = await renderAsUser('Privacy');
    failRoute(backend, 'DELETE /auth/sessions', 'internal_error');
    await confirmSignOut();
    await screen.findByText(/went wrong on our side/);
    expect(app.getSession().isSignedIn).toBe(true);
  });
});

describe('Delete my account', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Delete permanently');
  }

  async function giveConsent(amountText) {
    const consentSwitch = await screen.findByLabelText(`I give up the ${amountText} in my wallet`);
    fireEvent(consentSwitch, 'valueChange', true);
  }

  test('opens Welcome, and confirms the deletion there', async () => {
    const { app } = await renderAsUser('DeleteAccount');
    await confirmDeletion();
    await waitForRoute(app, 'Welcome');
    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  });

  test('waits for a balance, and is enabled on the return from Withdraw', async () => {
    const { app, user } = await renderAsUser('DeleteAccount', { balanceBani: 50_00 });
    expect(await findDeleteButton()).toBeDisabled();
    await pressButton('Withdraw');
    user.balanceBani = 0;
    await app.goBack();
    await waitFor(async () => expect(await findDeleteButton()).toBeEnabled());
  });

  test('links to the order that it waits for', async () => {
    const { app, backend, user } = await renderAsUser('Privacy');
    const order = backend.createOrder(user);
    await pressButton('Delete my account');
    await pressButton('Open the order');
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: order.id } });
  });

  test('needs consent to give up a remainder', async () => {
    const { app } = await renderAsUser('DeleteAccount', { balanceBani: 8_00 });
    expect(await findDeleteButton()).toBeDisabled();
    await giveConsent('8.00 RON');
    await confirmDeletion();
    await waitForRoute(app, 'Welcome');
  });

  test('asks again if the remainder has grown since the consent', async () => {
    const { backend, user } = await renderAsUser('DeleteAccount', { balanceBani: 8_00 });
    await giveConsent('8.00 RON');
    backend.addFunds(user, 2_00);
    await confirmDeletion();
    await screen.findByText(/Your wallet holds 10\.00 RON/);
    await pressButton('Cancel');
    await screen.findByLabelText('I give up the 10.00 RON in my wallet');
    expect(await findDeleteButton()).toBeDisabled();
  });
});
