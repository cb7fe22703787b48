import { createHmac, randomUUID } from 'node:crypto';

const SLOW_PAYMENT_DURATION_MS = 12_000;
const INITIAL_STATUSES = {
  decline: 'failed',
  slow: 'processing',
  challenge: 'requires_customer_action',
};

function readWalletToken({ google_pay: googlePay, apple_pay: applePay }) {
  return googlePay?.tokenization_data.token ?? atob(applePay.payment_data);
}

/** Keeps the gateway's payments in memory, in the shape of the API's answers. */
export function createPaymentStore({ gatewayUrl, webhookUrl, webhookKey }) {
  const payments = new Map();
  const timers = [];

  /** Posts a signed event about a payment, and resolves with the server's response. */
  function sendWebhook(paymentId, { key = webhookKey, object = payments.get(paymentId) } = {}) {
    const isDispute = 'dispute_id' in object;
    const body = JSON.stringify({
      merchant_id: 'naveta_development',
      event_id: `evt_${randomUUID()}`,
      event_type: isDispute ? object.dispute_status : `payment_${object.status}`,
      timestamp: new Date().toISOString(),
      content: {
        type: isDispute ? 'dispute_details' : 'payment_details',
        object: { ...object, payment_id: paymentId },
      },
    });
    const signature = createHmac('sha512', key).update(body).digest('hex');
    const headers = { 'Content-Type': 'application/json', 'X-Webhook-Signature-512': signature };
    return fetch(webhookUrl, { method: 'POST', headers, body });
  }

  /** Changes a payment, and sends no webhook. */
  function updatePayment(paymentId, fields) {
    const payment = payments.get(paymentId);
    const receivedAmount = fields.status === 'succeeded' ? payment.amount : payment.amount_received;
    return Object.assign(payment, { amount_received: receivedAmount, next_action: null }, fields);
  }

  /** The token chooses the outcome: 'decline', 'slow' or 'challenge'. Any other is approved. */
  function createPayment(request) {
    const { payment_id: paymentId, amount, currency, return_url: returnUrl } = request;
    const token = readWalletToken(request.payment_method_data.wallet);
    payments.set(paymentId, { payment_id: paymentId, amount, currency, return_url: returnUrl });
    const payment = updatePayment(paymentId, { status: INITIAL_STATUSES[token] ?? 'succeeded' });

    if (token === 'decline') {
      Object.assign(payment, { error_code: 'card_declined', error_message: 'Card declined' });
    }
    if (token === 'challenge') {
      const challengeUrl = `${gatewayUrl}/challenge/${paymentId}`;
      payment.next_action = { type: 'redirect_to_url', redirect_to_url: challengeUrl };
    }
    if (token === 'slow') {
      const approvePayment = () => updatePayment(paymentId, { status: 'succeeded' });
      timers.push(setTimeout(approvePayment, SLOW_PAYMENT_DURATION_MS));
    }
    return payment;
  }

  /** Opens or changes the payment's dispute, and sends its webhook. */
  function disputePayment(paymentId, { status = 'dispute_lost', amountBani } = {}) {
    const amount = String(amountBani ?? payments.get(paymentId).amount);
    const dispute = { dispute_id: `dp_${paymentId}`, dispute_status: status, amount };
    updatePayment(paymentId, { disputes: [dispute] });
    return sendWebhook(paymentId, { object: dispute });
  }

  const clearTimers = () => timers.forEach(clearTimeout);
  return { payments, createPayment, updatePayment, disputePayment, sendWebhook, clearTimers };
}
