export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DECLARED_COUNT_RANGE = { min: 10, max: 500 };
export const ACTUAL_COUNT_RANGE = { min: 1, max: 500 };
/** The recycler's own count. Zero states that no bottles were taken. */
export const CONFIRMED_COUNT_RANGE = { min: 0, max: 500 };

export const MAX_OPEN_ORDERS = 3;
export const MAX_CLAIMED_ORDERS = 3;
/** How many ended orders of each role the poll lists beside the live ones. */
export const RECENT_ORDER_COUNT = 5;

export const CLAIM_TIMEOUT_MS = 24 * HOUR_MS;
export const CONFIRMATION_TIMEOUT_MS = 48 * HOUR_MS;

/** A collector with this many releases or expiries within the window cannot claim. */
export const MAX_RELEASES = 5;
export const RELEASE_WINDOW_MS = 24 * HOUR_MS;

export const DEFAULT_RADIUS_KM = 15;
export const MAX_RADIUS_KM = 50;
export const NEARBY_PAGE_SIZE = 200;

export const DEPOSIT_RANGE = { minBani: 20_00, maxBani: 1000_00 };
export const WITHDRAWAL_RANGE = { minBani: 10_00, maxBani: 1_000_000_00 };

/** Options of `parseText` for each free-text field. */
export const TEXT_FIELDS = {
  addressText: { maxLength: 300, required: true, multiline: true },
  displayName: { maxLength: 60, required: true },
  doorDetail: { maxLength: 20 },
  holderName: { maxLength: 70, required: true },
  note: { maxLength: 200, multiline: true },
  reason: { maxLength: 500, required: true, multiline: true },
};

export const ROLES = ['recycler', 'collector'];
export const LANGUAGES = ['en', 'ro'];
export const TIME_ZONE = 'Europe/Bucharest';
