import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  DEPOSIT_RANGE,
  buildClaimEntries,
  buildDepositEntries,
  buildDepositReversalEntries,
  buildReleaseEntries,
  buildSettlementEntries,
  buildWithdrawalEntries,
  buildWithdrawalRefundEntries,
  calculateCoveringDeposit,
  calculateDeposit,
  calculateMaxWithdrawal,
  calculateProfit,
  calculateReversal,
  calculateSettlement,
  calculateWalletChange,
  countBottlesUntilWithdrawal,
  formatAmount,
  formatMoney,
} from '../src/index.js';

const ORDER = { collectorId: 'user', recyclerId: 'recycler', declaredCount: 40 };

describe('calculateDeposit', () => {
  for (const [amountBani, feeBani] of [
    [100_00, 2_00],
    [20_50, 41],
    [21_24, 42],
    [21_25, 43],
  ]) {
    it(`takes ${feeBani} bani of ${amountBani}`, () => {
      assert.deepEqual(calculateDeposit(amountBani), { feeBani, netBani: amountBani - feeBani });
    });
  }
});

describe('calculateCoveringDeposit', () => {
  it('is the smallest whole amount that covers each shortfall of any order', () => {
    for (let shortfallBani = 19_61; shortfallBani <= 125_00; shortfallBani += 1) {
      const amountBani = calculateCoveringDeposit(shortfallBani);
      assert.ok(calculateDeposit(amountBani).netBani >= shortfallBani);
      assert.ok(calculateDeposit(amountBani - 100).netBani < shortfallBani);
    }
  });

  it('stays within the allowed range', () => {
    assert.equal(calculateCoveringDeposit(5_00), DEPOSIT_RANGE.minBani);
    assert.equal(calculateCoveringDeposit(5000_00), DEPOSIT_RANGE.maxBani);
  });
});

describe('calculateSettlement', () => {
  it('splits a short count', () => {
    assert.deepEqual(calculateSettlement(40, 30), {
      finalCount: 30,
      rewardBani: 6_00,
      platformFeeBani: 1_50,
      costBani: 7_50,
      refundBani: 2_50,
    });
  });

  it('pays for no more than the declared count', () => {
    assert.deepEqual(calculateSettlement(40, 55), calculateSettlement(40, 40));
  });
});

describe('calculateProfit', () => {
  it('is 25 bani a bottle', () => {
    assert.equal(calculateProfit(40), 10_00);
  });
});

describe('calculateReversal', () => {
  for (const [availableBani, takenBani, lossBani] of [
    [500_00, 98_00, 0],
    [30_00, 30_00, 68_00],
    [0, 0, 98_00],
  ]) {
    it(`takes ${takenBani} and loses ${lossBani} bani with ${availableBani} available`, () => {
      assert.deepEqual(calculateReversal(100_00, availableBani), {
        takenBani,
        returnedFeeBani: 2_00,
        reversedBani: 100_00 - lossBani,
        lossBani,
      });
    });
  }
});

describe('the smallest withdrawal', () => {
  for (const [availableBani, maxBani, bottleCount] of [
    [0, 0, 60],
    [11_79, 0, 2],
    [11_99, 0, 1],
    [12_00, 10_00, 0],
    [50_00, 48_00, 0],
  ]) {
    it(`allows ${maxBani} of ${availableBani} bani, with ${bottleCount} bottles to go`, () => {
      assert.equal(calculateMaxWithdrawal(availableBani), maxBani);
      assert.equal(countBottlesUntilWithdrawal(availableBani), bottleCount);
    });
  }
});

describe('ledger entries', () => {
  // Each case is the entries, the user's expected rows, and the change of balance and reserved.
  for (const [name, [entries, expectedRows, balanceBani, reservedBani]] of Object.entries({
    deposit: [
      buildDepositEntries({ userId: 'user', amountBani: 100_00 }),
      { deposit: 100_00, deposit_fee: -2_00 },
      98_00,
      0,
    ],
    reversal: [
      buildDepositReversalEntries({ userId: 'user', ...calculateReversal(100_00, 30_00) }),
      { deposit: -32_00, deposit_fee: 2_00 },
      -30_00,
      0,
    ],
    claim: [buildClaimEntries(ORDER), { reserve: -10_00 }, 0, 10_00],
    release: [buildReleaseEntries(ORDER), { release: 10_00 }, 0, -10_00],
    'full settlement': [
      buildSettlementEntries({ ...ORDER, finalCount: 40 }),
      { release: 10_00, payout_recycler: -8_00, platform_fee: -2_00 },
      -10_00,
      -10_00,
    ],
    'short settlement': [
      buildSettlementEntries({ ...ORDER, finalCount: 30 }),
      { release: 7_50, refund: 2_50, payout_recycler: -6_00, platform_fee: -1_50 },
      -7_50,
      -10_00,
    ],
    withdrawal: [
      buildWithdrawalEntries({ userId: 'user', amountBani: 30_00 }),
      { withdrawal: -30_00, withdrawal_fee: -2_00 },
      -32_00,
      0,
    ],
    rejection: [
      buildWithdrawalRefundEntries({ userId: 'user', amountBani: 30_00, feeBani: 2_00 }),
      { refund: 32_00 },
      32_00,
      0,
    ],
  })) {
    it(`of a ${name} have the expected types and amounts`, () => {
      const ownEntries = entries.filter((entry) => entry.userId === 'user');
      const rows = ownEntries.map((entry) => [entry.type, entry.amountBani]);
      assert.deepEqual(rows, Object.entries(expectedRows));
    });

    it(`of a ${name} change the balance by ${balanceBani} and reserved by ${reservedBani}`, () => {
      assert.deepEqual(calculateWalletChange(entries, 'user'), { balanceBani, reservedBani });
    });
  }
});

describe('formatting', () => {
  for (const [amountBani, expectedEnglish, expectedRomanian] of [
    [0, '0.00 RON', '0,00 RON'],
    [-5, '-0.05 RON', '-0,05 RON'],
    [1_234_567_89, '1,234,567.89 RON', '1.234.567,89 RON'],
  ]) {
    it(`shows ${amountBani} bani in both languages`, () => {
      assert.equal(formatMoney(amountBani, 'en'), expectedEnglish);
      assert.equal(formatMoney(amountBani, 'ro'), expectedRomanian);
    });
  }

  it('fills an input without grouping, which could be misread', () => {
    assert.equal(formatAmount(1000_00, 'ro'), '1000,00');
  });
});
