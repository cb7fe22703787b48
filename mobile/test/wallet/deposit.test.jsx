import { BANK_PAGE_URL, endDeposit, PAYMENT_SETTINGS } from '@naveta/dev/fake/routes/wallet.js';
import { RuleError } from '@naveta/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton } from '../support';
import { listRequestBodies, renderMoneyScreen } from './support';

const PAY_LABEL = 'Pay with Google Pay';

beforeEach(() => jest.useFakeTimers());

async function payDeposit(options) {
  const rendered = await renderMoneyScreen('Deposit', options);
  await fillField('Amount', '100');
  await pressButton(PAY_LABEL);
  return rendered;
}

describe('the amount', () => {
  it.each([
    ['20,50', '0.41 RON', '20.09 RON'],
    ['20.50', '0.41 RON', '20.09 RON'],
    [' 20,5 lei', '0.41 RON', '20.09 RON'],
    ['21.25', '0.43 RON', '20.82 RON'],
    ['1 000', '20.00 RON', '980.00 RON'],
    ['1.000,00', '20.00 RON', '980.00 RON'],
    ['1,000.00', '20.00 RON', '980.00 RON'],
  ])('%j shows a fee of %s and a net of %s', async (text, expectedFee, expectedNet) => {
    await renderMoneyScreen('Deposit');
    await fillField('Amount', text);
    expect(screen.getByTestId('deposit-fee')).toHaveTextContent(`Fee (2%)${expectedFee}`);
    expect(screen.getByTestId('deposit-net')).toHaveTextContent(`To your wallet${expectedNet}`);
  });

  it.each([
    ['1.000', /Do you mean 1000 RON or 1\.00 RON/],
    ['1,000', /Do you mean 1000 RON or 1\.00 RON/],
    ['19,99', /smallest amount is 20\.00 RON/],
    ['1000.01', /largest amount is 1,000\.00 RON/],
    ['', /Enter an amount/],
  ])('%j is refused inline, and opens no wallet', async (text, expectedMessage) => {
    const { deviceWallet } = await renderMoneyScreen('Deposit');
    await fillField('Amount', text);
    await pressButton(PAY_LABEL);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(deviceWallet.requestPayment).not.toHaveBeenCalled();
  });

  it("is set by a quick pick, in the user's number format", async () => {
    await renderMoneyScreen('Deposit', { language: 'ro' });
    const quickPick = await screen.findByRole('radio', { name: '200 RON' });
    await act(async () => fireEvent.press(quickPick));
    expect(screen.getByLabelText('Suma')).toHaveDisplayValue('200,00');
  });
});

describe('an approved payment', () => {
  it("opens the wallet with the amount and the backend's merchant values", async () => {
    const { deviceWallet } = await payDeposit();
    expect(deviceWallet.requestPayment).toHaveBeenCalledWith(100_00, PAYMENT_SETTINGS);
  });

  it('shows the credited amount', async () => {
    await payDeposit();
    expect(await screen.findByText('+98.00 RON')).toBeOnTheScreen();
  });

  it('updates the Wallet behind it', async () => {
    await renderMoneyScreen('Wallet');
    await pressButton('Deposit');
    await pressButton(PAY_LABEL);
    await pressButton('Done');
    expect(await screen.findByTestId('wallet-event-deposit')).toHaveTextContent(/\+49\.00 RON/);
  });

  it('charges once after a double tap', async () => {
    const { backend, deviceWallet } = await renderMoneyScreen('Deposit');
    const button = await screen.findByRole('button', { name: PAY_LABEL });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Deposit complete');
    expect(deviceWallet.requestPayment).toHaveBeenCalledTimes(1);
    expect(backend.store.deposits).toHaveLength(1);
  });

  it("keeps the token out of the phone's storage", async () => {
    await payDeposit({ token: 'secret-wallet-token' });
    await advanceTime(3000);
    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('balanceBani');
    expect(storedText).not.toContain('secret-wallet-token');
  });
});

describe("the wallet's sheet", () => {
  it.each([
    ['approve', false],
    ['slow', false],
    ['decline', true],
  ])('closes after the token %s with hasFailed=%s', async (token, hasFailed) => {
    const { deviceWallet } = await payDeposit({ token });
    await waitFor(() => expect(deviceWallet.closeSheet).toHaveBeenCalledWith({ hasFailed }));
  });

  it('sends nothing and shows no error when it is cancelled', async () => {
    const { backend } = await payDeposit({ token: null });
    await advanceTime(100);
    expect(listRequestBodies(backend, '/wallet/deposit')).toEqual([]);
    expect(screen.queryByText(/not charged/)).toBeNull();
  });

  it('explains its own failure', async () => {
    const { deviceWallet } = await renderMoneyScreen('Deposit');
    deviceWallet.requestPayment.mockRejectedValue(new Error('E_FAILED_PROCESSING'));
    await pressButton(PAY_LABEL);
    expect(await screen.findByText(/Google Pay did not work/)).toBeOnTheScreen();
  });
});

describe('a failed payment', () => {
  it('says that it was declined, and keeps the amount', async () => {
    await payDeposit({ token: 'decline' });
    expect(await screen.findByText(/The payment was declined/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it("shows the server's refusal inline", async () => {
    function refuseDeposits(backend) {
      backend.overrideRoute('POST /wallet/deposit', () => {
        throw new RuleError('account_suspended');
      });
    }
    await payDeposit({ prepare: refuseDeposits });
    expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
  });
});

describe('a pending payment', () => {
  it('is shown above the form after a restart', async () => {
    const { app } = await payDeposit({ token: 'slow' });
    await app.restart({ route: 'Deposit' });
    expect(await screen.findByTestId('pending-deposit')).toHaveTextContent(/98\.00\sRON/);
  });

  it('offers no second payment', async () => {
    await payDeposit({ token: 'slow' });
    await screen.findByText('Waiting for your bank');
    expect(screen.queryByRole('button', { name: PAY_LABEL })).toBeNull();
  });

  it.each([
    ['done', /Deposit complete/],
    ['failed', /The payment was declined/],
  ])('follows the server to %s', async (status, expectedText) => {
    const { backend } = await payDeposit({ token: 'slow' });
    await advanceTime(5000);
    endDeposit(backend.store, backend.store.deposits[0], status);
    await advanceTime(2000);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is not polled once it has ended', async () => {
    const { backend } = await payDeposit({ token: 'slow' });
    const [deposit] = backend.store.deposits;
    const countPolls = () => listRequestBodies(backend, `/wallet/deposits/${deposit.id}`).length;
    endDeposit(backend.store, deposit, 'done');
    await advanceTime(5000);
    await screen.findByText('Deposit complete');
    const pollCount = countPolls();
    await advanceTime(10_000);
    expect(countPolls()).toBe(pollCount);
  });

  it("opens the bank's 3-D Secure page", async () => {
    const { deviceWallet } = await payDeposit({ token: 'challenge' });
    await pressButton('Confirm with your bank');
    const { returnUrl } = PAYMENT_SETTINGS;
    expect(deviceWallet.openBankPage).toHaveBeenCalledWith(BANK_PAGE_URL, returnUrl);
  });
});

describe('a lost reply', () => {
  it('offers no second payment when its retry is rate limited', async () => {
    const { backend } = await payDeposit({
      prepare(fakeBackend) {
        jest.spyOn(fakeBackend, 'adapter');
        fakeBackend.dropNextReply('POST /wallet/deposit');
      },
    });
    await advanceTime(15_000);
    backend.adapter.mockResolvedValueOnce({
      status: 429,
      data: { error: { code: 'rate_limited' } },
    });
    await pressButton('Try again');
    await advanceTime(1000);
    expect(screen.getByText('We got no answer')).toBeOnTheScreen();
  });

  it('is finished by a retry that charges nothing more', async () => {
    const { user } = await payDeposit({
      prepare: (backend) => backend.dropNextReply('POST /wallet/deposit'),
    });
    await screen.findByText('We got no answer');
    await advanceTime(15_000);
    await pressButton('Try again');
    await screen.findByText('Deposit complete');
    expect(user.balanceBani).toBe(98_00);
  });
});

describe('a deposit for an order', () => {
  function postOrder(backend) {
    const order = backend.createOrder(backend.createUser(), { declaredCount: 400 });
    return { params: { orderId: order.id } };
  }

  it('starts with an amount that covers the shortfall after the fee', async () => {
    await renderMoneyScreen('Order', { balanceBani: 5_00, prepare: postOrder });
    await pressButton('Deposit');
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('97.00');
  });

  it('returns to the order, which can then be claimed', async () => {
    await renderMoneyScreen('Order', { balanceBani: 5_00, prepare: postOrder });
    await pressButton('Deposit');
    await pressButton(PAY_LABEL);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Claim' })).toBeEnabled());
  });
});

describe('with no way to pay', () => {
  it.each([
    ['no gateway', null],
    ["no merchant for this phone's wallet", { ...PAYMENT_SETTINGS, wallets: { google_pay: null } }],
  ])('says so when the backend has %s', async (_, payments) => {
    await renderMoneyScreen('Deposit', { payments });
    expect(await screen.findByText('Deposits are not available')).toBeOnTheScreen();
  });

  it('disables the button while offline, and says why', async () => {
    const { app } = await renderMoneyScreen('Deposit');
    await screen.findByLabelText('Amount');
    await app.setOffline(true);
    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeDisabled();
    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
  });
});
