import { endWithdrawal } from '@naveta/dev/fake/routes/wallet.js';
import { DAY_MS, RuleError } from '@naveta/rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../support';
import { IBAN, renderMoneyScreen } from './support';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));

function renderWallet(prepare, options) {
  return renderMoneyScreen('Wallet', { balanceBani: 50_00, prepare, ...options });
}

function claimOrder(backend, collector, recycler = backend.createUser()) {
  const order = backend.createOrder(recycler);
  backend.transitionOrder(order, 'claim', { collector });
  return { order };
}

function completeShortOrder(backend, collector, recycler) {
  const { order } = claimOrder(backend, collector, recycler);
  backend.transitionOrder(order, 'pickup', { count: 30 });
  backend.transitionOrder(order, 'confirm', { count: 30 });
  return { order };
}

async function requestWithdrawal(backend, user) {
  await backend.sendRequest(user, 'POST', '/wallet/withdrawals', { amountBani: 30_00, iban: IBAN });
  return { withdrawal: backend.store.withdrawals[0] };
}

describe('the figures', () => {
  it('show balance, available and reserved', async () => {
    await renderWallet(claimOrder);
    expect(screen.getByTestId('wallet-balance')).toHaveTextContent('50.00 RON');
    expect(screen.getByTestId('wallet-available')).toHaveTextContent('40.00 RON');
    expect(screen.getByTestId('wallet-reserved')).toHaveTextContent('10.00 RON');
  });

  it('itemise a hold, which opens its order', async () => {
    const { app, order } = await renderWallet(claimOrder);
    await pressButton(/^40 bottles, 10\.00 RON, Claimed/);
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: order.id } });
  });

  it('leave out a pending deposit, which has its own card', async () => {
    const body = { amountBani: 100_00, wallet: { kind: 'google_pay', token: 'slow' } };
    await renderWallet((backend, user) =>
      backend.sendRequest(user, 'POST', '/wallet/deposit', body),
    );
    expect(await screen.findByTestId('pending-deposit')).toHaveTextContent(/98\.00 RON/);
    expect(screen.getByTestId('wallet-balance')).toHaveTextContent('50.00 RON');
  });
});

describe('the transactions', () => {
  it('show a completed order as one payment with its parts', async () => {
    await renderWallet(completeShortOrder);
    expect(await screen.findByTestId('wallet-event-payment')).toHaveAccessibleName(
      'Pickup paid, -7.50 RON, 12:00 · 30 bottles, To the recycler -6.00 RON, ' +
        'Platform fee -1.50 RON, Reserve used 7.50 RON, Reserve refunded 2.50 RON',
    );
  });

  it("show the recycler's side as a reward", async () => {
    const completeOwnOrder = (backend, user) =>
      completeShortOrder(backend, backend.createUser({ balanceBani: 10_00 }), user);
    await renderWallet(completeOwnOrder, { activeRole: 'recycler' });
    expect(await screen.findByTestId('wallet-event-earning')).toHaveAccessibleName(
      'Reward, +6.00 RON, 12:00 · 30 bottles',
    );
  });

  it('link to their orders', async () => {
    const { app, order } = await renderWallet(completeShortOrder);
    await pressButton(/^Pickup paid/);
    expect(app.getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: order.id } });
  });

  it('have one heading for each day', async () => {
    await renderWallet((backend, user) => {
      for (let index = 0; index < 3; index += 1) backend.addFunds(user, 10_00);
      backend.store.transactions[0].createdAt = new Date(Date.now() - 3 * DAY_MS);
      backend.store.transactions[1].createdAt = new Date(Date.now() - DAY_MS);
    });
    const headings = await screen.findAllByText(/^(Today|Yesterday|\d+ Jan)$/);
    expect(headings.map(({ children }) => children[0])).toEqual(['Today', 'Yesterday', '5 Jan']);
  });

  it('load the next page at the end of the list', async () => {
    const { backend } = await renderWallet((fake, user) => {
      for (let index = 0; index < 60; index += 1) fake.addFunds(user, 10_00);
    });
    await screen.findAllByTestId('wallet-event-deposit');
    await act(async () => fireEvent(screen.getByTestId('paged-list'), 'endReached'));
    await waitFor(() =>
      expect(backend.requests).toContainEqual(
        expect.objectContaining({ path: '/wallet', query: { cursor: '50' } }),
      ),
    );
  });
});

describe('a withdrawal', () => {
  it('shows as pending, with its fee', async () => {
    await renderWallet(requestWithdrawal);
    expect(await screen.findByTestId('wallet-event-withdrawal')).toHaveAccessibleName(
      /Pending, To your bank -30\.00 RON, Withdrawal fee -2\.00 RON/,
    );
  });

  it.each([
    [null, /Paid/],
    ['The account is closed', /RejectedThe account is closed/],
  ])('shows the decision with reason %j by the next poll', async (reason, expectedText) => {
    const { backend, withdrawal } = await renderWallet(requestWithdrawal);
    await screen.findByText('Pending');
    endWithdrawal(backend.store, withdrawal, reason);
    await advanceTime(10_000);
    await waitFor(() =>
      expect(screen.getByTestId('wallet-event-withdrawal')).toHaveTextContent(expectedText),
    );
  });

  it('opens its receipt', async () => {
    const { withdrawal } = await renderWallet(requestWithdrawal);
    await pressButton(/^Withdrawal/);
    expect(screen.getByText(withdrawal.reference)).toBeOnTheScreen();
  });
});

describe('other states', () => {
  it('tells a new collector what to do', async () => {
    await renderWallet(undefined, { balanceBani: 0 });
    expect(await screen.findByText(/Make a deposit/)).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { restoreRoute } = await renderWallet((backend) => ({
      restoreRoute: backend.overrideRoute('GET /wallet', () => {
        throw new RuleError('internal_error');
      }),
    }));
    await screen.findByText('This did not load');
    restoreRoute();
    await pressButton('Try again');
    expect(await screen.findByTestId('wallet-event-deposit')).toBeOnTheScreen();
  });

  it('shows the stored transactions after a cold start offline', async () => {
    const { app } = await renderWallet();
    await screen.findByTestId('wallet-event-deposit');
    await app.setOffline(true);
    await app.restart({ route: 'Wallet' });
    expect(await screen.findByTestId('wallet-event-deposit')).toBeOnTheScreen();
  });

  it('disables both actions while offline', async () => {
    const { app } = await renderWallet();
    await screen.findByTestId('wallet-event-deposit');
    await app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Deposit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  });
});
