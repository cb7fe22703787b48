// Every fee, limit and period on a page comes from the constant that the code enforces.

import * as rules from '@naveta/rules';

import { IDEMPOTENCY_KEY_RETENTION_MS } from '../../http/idempotency.js';
import { translate } from '../../localization/translate.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../../users/sessions.js';
import { DAILY_ATTEMPT_LIMIT } from '../auth/limits.js';
import { LINK_TOKEN } from '../auth/signIn.js';
import { REVOCATION_RETENTION_MS } from '../auth/tokenRevocations.js';
import { MAIL_RETENTION_MS } from '../mail/index.js';
import { MESSAGE_RETENTION_MS } from '../messages/jobs.js';
import { REPORT_RETENTION_MS } from '../trust/index.js';

const UNIT_DURATIONS_MS = { minute: rules.MINUTE_MS, hour: rules.HOUR_MS, day: rules.DAY_MS };

/** Returns the figures that the templates name, as text in `language`. */
export function formatFigures(language) {
  const formatMoney = (amountBani) => rules.formatMoney(amountBani, language);
  const formatDuration = (durationMs, unit) =>
    (durationMs / UNIT_DURATIONS_MS[unit]).toLocaleString(language, {
      style: 'unit',
      unit,
      unitDisplay: 'long',
    });

  return {
    recyclerRate: formatMoney(rules.RECYCLER_RATE_BANI),
    collectorPrice: formatMoney(rules.COLLECTOR_PRICE_BANI),
    platformFee: formatMoney(rules.PLATFORM_FEE_BANI),
    containerDeposit: formatMoney(rules.CONTAINER_DEPOSIT_BANI),
    depositFee: `${rules.DEPOSIT_FEE_PERCENT}%`,
    minDeposit: formatMoney(rules.DEPOSIT_RANGE.minBani),
    maxDeposit: formatMoney(rules.DEPOSIT_RANGE.maxBani),
    withdrawalFee: formatMoney(rules.WITHDRAWAL_FEE_BANI),
    minWithdrawal: formatMoney(rules.WITHDRAWAL_RANGE.minBani),
    minWithdrawableBalance: formatMoney(rules.MIN_WITHDRAWABLE_BALANCE_BANI),
    minBottleCount: rules.DECLARED_COUNT_RANGE.min,
    maxBottles: translate(language, 'bottles', { count: rules.DECLARED_COUNT_RANGE.max }),
    maxOpenOrders: rules.MAX_OPEN_ORDERS,
    maxClaimedOrders: rules.MAX_CLAIMED_ORDERS,
    maxReleases: rules.MAX_RELEASES,
    releaseWindow: formatDuration(rules.RELEASE_WINDOW_MS, 'hour'),
    claimTimeout: formatDuration(rules.CLAIM_TIMEOUT_MS, 'hour'),
    confirmationTimeout: formatDuration(rules.CONFIRMATION_TIMEOUT_MS, 'hour'),
    codeLifetime: formatDuration(rules.SIGN_IN_CODE_LIFETIME_MS, 'minute'),
    providerSignInLifetime: formatDuration(LINK_TOKEN.lifetimeMs, 'minute'),
    sessionIdleTimeout: formatDuration(SESSION_IDLE_TIMEOUT_MS, 'day'),
    rateLimitRetention: formatDuration(DAILY_ATTEMPT_LIMIT.durationSeconds * 1000, 'hour'),
    requestRetention: formatDuration(IDEMPOTENCY_KEY_RETENTION_MS, 'day'),
    mailRetention: formatDuration(MAIL_RETENTION_MS, 'day'),
    messageRetention: formatDuration(MESSAGE_RETENTION_MS, 'day'),
    reportRetention: formatDuration(REPORT_RETENTION_MS, 'day'),
    revocationRetention: formatDuration(REVOCATION_RETENTION_MS, 'day'),
  };
}
