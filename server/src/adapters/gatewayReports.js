// Reads Hyperswitch's answers into reports: `{ state, gatewayStatus?, actionUrl?, chargeback? }`.
// `gatewayStatus` is present only when the answer showed the payment. The states are:
//
// - succeeded: charged, with the deposit's id, amount and currency.
// - mismatched: money moved, but not as the deposit asked.
// - declined, cancelled: final, with nothing charged.
// - processing, awaiting_customer, needs_review: not final. Only the second can be cancelled.
// - duplicate, locked, not_found, bad_api_key, refused: the gateway did not run this request.
// - unknown: the request may or may not have run.

import { z } from 'zod';

import { httpsUrlSetting } from '../config/addresses.js';

export const CURRENCY = 'RON';

/** Any other status, present or future, needs review. */
const STATES_BY_STATUS = new Map([
  ['succeeded', 'succeeded'],
  ['partially_captured', 'mismatched'],
  ['failed', 'declined'],
  ['cancelled', 'cancelled'],
  ['cancelled_post_capture', 'cancelled'],
  ['expired', 'cancelled'],
  ['processing', 'processing'],
  ['requires_customer_action', 'awaiting_customer'],
  ['requires_payment_method', 'awaiting_customer'],
  ['requires_confirmation', 'awaiting_customer'],
]);

const STATES_BY_ERROR = new Map([
  ['200 HE_03', 'declined'],
  ['400 HE_01', 'duplicate'],
  ['401 IR_01', 'bad_api_key'],
  ['404 HE_02', 'not_found'],
  ['422 HE_00', 'locked'],
]);

/** In these dispute statuses the merchant keeps the money. */
const DISMISSED_DISPUTE_STATUSES = ['dispute_won', 'dispute_cancelled'];

const statusSchema = z.string().regex(/^\w{1,64}$/);
const errorBodySchema = z.object({ error: z.object({ code: statusSchema }) });
const paymentSchema = z.object({
  payment_id: z.string(),
  status: statusSchema,
  amount: z.number().nullish(),
  amount_received: z.number().nullish(),
  currency: z.string().nullish(),
  next_action: z.object({ redirect_to_url: z.string().nullish() }).nullish(),
  disputes: z
    .array(z.object({ dispute_status: statusSchema, amount: z.coerce.number() }))
    .nullish(),
});

function readError(httpStatus, errorCode) {
  // A CE_ code is the processor's fault, and may follow a charge whatever its HTTP status.
  const isRefusal = httpStatus >= 400 && httpStatus < 500 && /^(IR|HE)_/.test(errorCode);
  const fallbackState = isRefusal ? 'refused' : 'unknown';
  const state = STATES_BY_ERROR.get(`${httpStatus} ${errorCode}`) ?? fallbackState;
  return { state, errorCode };
}

function readChargeback(disputes, deposit) {
  if (disputes.length === 0) return undefined;
  const standingDisputes = disputes.filter(
    (dispute) => !DISMISSED_DISPUTE_STATUSES.includes(dispute.dispute_status),
  );
  const disputedBani = standingDisputes.reduce((total, dispute) => total + dispute.amount, 0);
  return {
    status: (standingDisputes.at(-1) ?? disputes.at(-1)).dispute_status,
    amountBani: disputedBani > 0 ? Math.min(disputedBani, deposit.amountBani) : null,
  };
}

function readPayment(payment, deposit) {
  const isChargeAsRequested =
    payment.currency === CURRENCY &&
    payment.amount === deposit.amountBani &&
    (payment.amount_received ?? payment.amount) === deposit.amountBani;
  const state = STATES_BY_STATUS.get(payment.status) ?? 'needs_review';
  const redirectUrl = payment.next_action?.redirect_to_url;
  const hasAction = state === 'awaiting_customer' && httpsUrlSetting.safeParse(redirectUrl).success;
  return {
    state: state === 'succeeded' && !isChargeAsRequested ? 'mismatched' : state,
    gatewayStatus: payment.status,
    actionUrl: hasAction ? redirectUrl : null,
    chargeback: readChargeback(payment.disputes ?? [], deposit),
  };
}

/** `body` is the parsed JSON of the gateway's answer about `deposit`. */
export function readGatewayResponse(httpStatus, body, deposit) {
  const { data: payment } = paymentSchema.safeParse(body);
  if (httpStatus === 200 && payment?.payment_id === deposit.id) {
    return readPayment(payment, deposit);
  }

  const { data: errorBody } = errorBodySchema.safeParse(body);
  if (errorBody) return readError(httpStatus, errorBody.error.code);
  return { state: 'unknown', errorCode: `unreadable HTTP ${httpStatus}` };
}
