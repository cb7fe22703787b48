import { SIGN_IN_CODE_RESEND_SECONDS } from '@naveta/rules';

const HOUR_SECONDS = 3600;

export const MAX_ATTEMPTS_PER_CODE = 5;

// For each e-mail address.
export const RESEND_LIMIT = {
  name: 'code-resend',
  points: 1,
  durationSeconds: SIGN_IN_CODE_RESEND_SECONDS,
};
export const HOURLY_SEND_LIMIT = { name: 'code-send', points: 5, durationSeconds: HOUR_SECONDS };
export const DAILY_ATTEMPT_LIMIT = {
  name: 'code-attempt',
  points: 10,
  durationSeconds: 24 * HOUR_SECONDS,
};

// For each IP address. A mobile carrier puts thousands of phones behind one.
export const IP_SEND_LIMIT = { name: 'ip-code-send', points: 3000, durationSeconds: HOUR_SECONDS };
export const IP_SIGN_IN_LIMIT = {
  name: 'ip-sign-in',
  points: 10_000,
  durationSeconds: HOUR_SECONDS,
};
