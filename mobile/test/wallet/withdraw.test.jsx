import { DAY_MS } from '@naveta/rules';
import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton } from '../support';
import { IBAN, listRequestBodies, renderMoneyScreen } from './support';

const GROUPED_IBAN = 'RO49 AAAA 1B31 0075 9384 0000';

beforeEach(() => jest.useFakeTimers());

function renderWithdraw(options) {
  return renderMoneyScreen('Withdraw', { activeRole: 'recycler', balanceBani: 50_00, ...options });
}

async function openReview({ amount = '30', iban = IBAN } = {}) {
  const rendered = await renderWithdraw();
  await fillField('Amount', amount);
  await fillField('IBAN', iban);
  await pressButton('Continue');
  return rendered;
}

describe('the amount', () => {
  it('shows the total with the fee', async () => {
    await renderWithdraw();
    await fillField('Amount', '30');
    expect(screen.getByTestId('withdrawal-total')).toHaveTextContent(/32\.00 RON/);
  });

  it('leaves room for the fee after "Withdraw all"', async () => {
    await renderWithdraw({ balanceBani: 37_40 });
    await pressButton('Withdraw all');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('35.40');
  });

  it.each([
    ['48,01', /at most 48\.00 RON/],
    ['9.99', /smallest amount is 10\.00 RON/],
    ['1.000', /Do you mean/],
  ])('%j is refused inline', async (amount, expectedMessage) => {
    await openReview({ amount });
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Check your withdrawal')).toBeNull();
  });
});

describe('the IBAN', () => {
  it.each([
    'ro49 aaaa 1b31 0075 9384 0000',
    'ro49\u00a0aaaa\u00a01b31\u00a00075\u00a09384\u00a00000',
    'ro49-aaaa-1b31-0075-9384-0000',
  ])('%j is shown in groups of four', async (text) => {
    await renderWithdraw();
    await fillField('IBAN', text);
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue(GROUPED_IBAN);
  });

  it('is not regrouped during an edit in its middle', async () => {
    await renderWithdraw({ iban: IBAN });
    await fillField('IBAN', 'RO49 AAA 1B31 0075 9384 0000');
    expect(screen.getByLabelText('IBAN')).toHaveDisplayValue('RO49 AAA 1B31 0075 9384 0000');
  });

  it.each([
    ['RO49AAAA1B31007593840001', /has a typing error/],
    ['DE89370400440532013000', /is not Romanian/],
  ])('%s is refused as it is typed', async (text, expectedMessage) => {
    await renderWithdraw();
    await fillField('IBAN', text);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no error while it is only unfinished', async () => {
    await renderWithdraw();
    await fillField('IBAN', 'RO49AA');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('stops the form when it is too short', async () => {
    await openReview({ iban: 'RO49AA' });
    expect(await screen.findByText(/has 24 characters/)).toBeOnTheScreen();
    expect(screen.queryByText('Check your withdrawal')).toBeNull();
  });

  it('names a well-known bank', async () => {
    await renderWithdraw();
    await fillField('IBAN', 'RO37BTRL0000000000000001');
    expect(screen.getByText('A valid IBAN at Banca Transilvania.')).toBeOnTheScreen();
  });

  it('is remembered for the next withdrawal', async () => {
    const { app } = await openReview();
    await pressButton('Confirm withdrawal');
    await pressButton('Done');
    await app.navigate('Withdraw');
    expect(await screen.findByLabelText('IBAN')).toHaveDisplayValue(GROUPED_IBAN);
  });

  it('is not discarded without a question', async () => {
    const { app } = await renderWithdraw();
    await fillField('IBAN', 'RO49AA');
    await app.goBack();
    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('the review', () => {
  it('shows the account, and sends nothing yet', async () => {
    const { backend } = await openReview();
    expect(await screen.findByText(GROUPED_IBAN)).toBeOnTheScreen();
    expect(listRequestBodies(backend, '/wallet/withdrawals')).toEqual([]);
  });

  it('sends the parsed amount and IBAN, with the display name as holder', async () => {
    const { backend } = await openReview({ amount: '19,99', iban: GROUPED_IBAN.toLowerCase() });
    await pressButton('Confirm withdrawal');
    expect(listRequestBodies(backend, '/wallet/withdrawals')).toEqual([
      { amountBani: 19_99, iban: IBAN, holderName: 'Ana Pop' },
    ]);
  });

  it('ends in a receipt of the pending withdrawal', async () => {
    await openReview();
    await pressButton('Confirm withdrawal');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('NAV0000001')).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    const { user } = await openReview();
    user.balanceBani = 20_00;
    await pressButton('Confirm withdrawal');
    expect(await screen.findByText(/32\.00 RON is needed/)).toBeOnTheScreen();
  });

  it('debits once when the reply is lost and the user confirms again', async () => {
    const { backend, user } = await openReview({ amount: '20' });
    backend.dropNextReply('POST /wallet/withdrawals');
    await pressButton('Confirm withdrawal');
    await advanceTime(15_000);
    await pressButton('Confirm withdrawal');
    await screen.findByText('Pending');
    expect(user.balanceBani).toBe(28_00);
  });
});

describe('a withdrawal that is typed again after a restart', () => {
  async function repeatAfterRestart(app) {
    await app.restart({ route: 'Withdraw' });
    await fillField('Amount', '20');
    await fillField('IBAN', IBAN);
    await pressButton('Continue');
    await pressButton('Confirm withdrawal');
    await screen.findByText('Pending');
  }

  async function confirmWithLostReply() {
    const rendered = await openReview({ amount: '20' });
    rendered.backend.dropNextReply('POST /wallet/withdrawals');
    await pressButton('Confirm withdrawal');
    return rendered;
  }

  it('debits nothing more if the first reply was lost', async () => {
    const { app, user } = await confirmWithLostReply();
    await repeatAfterRestart(app);
    expect(user.balanceBani).toBe(28_00);
  });

  it('is a new one a day after the lost reply', async () => {
    const { app, user } = await confirmWithLostReply();
    jest.setSystemTime(Date.now() + DAY_MS);
    await repeatAfterRestart(app);
    expect(user.balanceBani).toBe(6_00);
  });

  it('is a new one if the first was answered', async () => {
    const { app, user } = await openReview({ amount: '20' });
    await pressButton('Confirm withdrawal');
    await repeatAfterRestart(app);
    expect(user.balanceBani).toBe(6_00);
  });
});

describe('under 12 RON', () => {
  it.each([
    [0, '60 bottles'],
    [8_00, '20 bottles'],
    [11_99, '1 bottle'],
  ])('a balance of %i bani has %s to go', async (balanceBani, expectedText) => {
    await renderWithdraw({ balanceBani });
    expect(screen.getByText(`${expectedText} to go until you can withdraw`)).toBeOnTheScreen();
  });

  it('ends at exactly 12 RON', async () => {
    await renderWithdraw({ balanceBani: 12_00 });
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

describe('while offline', () => {
  it('cannot be confirmed', async () => {
    const { app } = await openReview();
    await app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Confirm withdrawal' })).toBeDisabled();
  });
});
