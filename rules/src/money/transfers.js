// Money that enters or leaves the app: deposits, their reversals, and withdrawals.

import { DEPOSIT_RANGE, WITHDRAWAL_RANGE } from '../limits.js';
import {
  DEPOSIT_FEE_PERCENT,
  RECYCLER_RATE_BANI,
  WITHDRAWAL_FEE_BANI,
  calculateDeposit,
} from './rates.js';

const BANI_PER_RON = 100;

export const WALLET_KINDS = ['apple_pay', 'google_pay'];
export const DEPOSIT_FAILURE_REASONS = ['declined', 'not_completed', 'unavailable', 'closed'];
/** The smallest withdrawal plus its fee. */
export const MIN_WITHDRAWABLE_BALANCE_BANI = WITHDRAWAL_RANGE.minBani + WITHDRAWAL_FEE_BANI;

/** The smallest allowed deposit in whole RON that credits `shortfallBani` or more after its fee. */
export function calculateCoveringDeposit(shortfallBani) {
  const netBaniPerRon = (BANI_PER_RON * (100 - DEPOSIT_FEE_PERCENT)) / 100;
  const amountBani = Math.ceil(shortfallBani / netBaniPerRon) * BANI_PER_RON;
  return Math.min(Math.max(amountBani, DEPOSIT_RANGE.minBani), DEPOSIT_RANGE.maxBani);
}

/**
 * Splits a charged-back amount. The platform gives up its fee on it, the user gives up the rest as
 * far as `availableBani` goes, and the remainder is the platform's loss.
 */
export function calculateReversal(chargebackBani, availableBani) {
  const { feeBani, netBani } = calculateDeposit(chargebackBani);
  const takenBani = Math.min(netBani, availableBani);
  return {
    takenBani,
    returnedFeeBani: feeBani,
    reversedBani: takenBani + feeBani,
    lossBani: netBani - takenBani,
  };
}

/** The amount of "Withdraw all", or 0 while the funds do not cover the smallest withdrawal. */
export function calculateMaxWithdrawal(availableBani) {
  if (availableBani < MIN_WITHDRAWABLE_BALANCE_BANI) return 0;
  return Math.min(availableBani - WITHDRAWAL_FEE_BANI, WITHDRAWAL_RANGE.maxBani);
}

/** How many more bottles a recycler must hand over before a withdrawal is possible. */
export function countBottlesUntilWithdrawal(availableBani) {
  const missingBani = Math.max(MIN_WITHDRAWABLE_BALANCE_BANI - availableBani, 0);
  return Math.ceil(missingBani / RECYCLER_RATE_BANI);
}
