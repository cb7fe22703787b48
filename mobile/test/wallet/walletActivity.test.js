import { mergeWalletPages } from '../../utils/walletActivity';

function buildRow(eventId, type, amountBani) {
  const createdAt = '2027-01-08T10:00:00.000Z';
  return { eventId, eventKind: 'deposit', type, amountBani, orderId: null, createdAt };
}

const FIRST_PAGE = {
  transactions: [
    buildRow('newer', 'deposit_fee', -1_00),
    buildRow('newer', 'deposit', 50_00),
    buildRow('older', 'deposit_fee', -2_00),
  ],
  withdrawals: [],
  nextCursor: 'next',
};
const LAST_PAGE = {
  transactions: [buildRow('older', 'deposit', 100_00)],
  withdrawals: [],
  nextCursor: null,
};

function listEventAmounts(pages) {
  const events = mergeWalletPages(pages).activity.filter((item) => item.type === 'event');
  return events.map((event) => event.amountBani);
}

describe('an event that spans two pages', () => {
  it('is held back until the second page has loaded', () => {
    expect(listEventAmounts([FIRST_PAGE])).toEqual([49_00]);
  });

  it('then shows once, with its whole amount', () => {
    expect(listEventAmounts([FIRST_PAGE, LAST_PAGE])).toEqual([49_00, 98_00]);
  });
});
