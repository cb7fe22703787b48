import { DAY_MS } from '../limits.js';

export const MAX_RATING = 5;
export const MAX_BLOCKS = 200;
export const REPORT_DETAILS_FIELD = { maxLength: 500, multiline: true };
export const REPORT_WINDOW_DAYS = 30;

/** The kinds of report, by the role of the reporter. */
export const REPORT_KINDS = {
  recycler: ['bottles_taken', 'no_show', 'abusive', 'unsafe', 'other'],
  collector: ['false_order', 'abusive', 'unsafe', 'other'],
};

/** The options of `parseText` for a report's details. The kind 'other' says nothing without them. */
export function getReportDetailsField(kind) {
  return { ...REPORT_DETAILS_FIELD, required: kind === 'other' };
}

/**
 * Whether an order can still be used to report or block. Without a limit, a past collector could
 * block and unblock at any later time to learn which pins belong to that home.
 */
export function isWithinReportWindow({ endedAt }, now) {
  return !endedAt || now - new Date(endedAt) <= REPORT_WINDOW_DAYS * DAY_MS;
}
