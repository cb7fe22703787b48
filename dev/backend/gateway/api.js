import express from 'express';

const CANCELLABLE_STATUSES = [
  'requires_payment_method',
  'requires_confirmation',
  'requires_customer_action',
  'requires_capture',
];

function buildError(status, code) {
  return { status, body: { error: { type: 'invalid_request', message: `Error ${code}`, code } } };
}

/** By operation name. Each returns `{ status, body }`. */
const OPERATIONS = {
  create(store, paymentId, body) {
    if (store.payments.has(paymentId)) return buildError(400, 'HE_01');
    return { status: 200, body: store.createPayment(body) };
  },
  retrieve(store, paymentId) {
    if (!store.payments.has(paymentId)) return buildError(404, 'HE_02');
    return { status: 200, body: store.payments.get(paymentId) };
  },
  cancel(store, paymentId) {
    const payment = store.payments.get(paymentId);
    if (!payment) return buildError(404, 'HE_02');
    if (!CANCELLABLE_STATUSES.includes(payment.status)) return buildError(400, 'IR_16');
    return { status: 200, body: store.updatePayment(paymentId, { status: 'cancelled' }) };
  },
};

/** The three Hyperswitch calls that the server makes, with switches for their faults. */
export function createPaymentsApi(store, apiKey) {
  const requests = [];
  const faultQueues = { create: [], retrieve: [], cancel: [] };
  let mode = 'up';

  function createHandler(operation) {
    return async (request, response) => {
      const paymentId = request.params.id ?? request.body.payment_id;
      requests.push({ operation, paymentId, url: request.url, body: request.body });
      const fault = faultQueues[operation].shift() ?? {};

      let reply = buildError(401, 'IR_01');
      if (mode === 'down') reply = buildError(500, 'HE_00');
      else if (request.get('api-key') === apiKey && !fault.skip) {
        reply = OPERATIONS[operation](store, paymentId, request.body);
      }
      if (fault.payment) store.updatePayment(paymentId, fault.payment);
      if (fault.error) reply = buildError(...fault.error);
      const text = fault.rawBody ?? JSON.stringify(reply.body);

      await fault.beforeReply?.(paymentId);
      if (fault.dropReply) response.destroy();
      else if (mode !== 'stalled') response.status(reply.status).type('json').send(text);
    };
  }

  return {
    router: express
      .Router()
      .use(express.json())
      .post('/payments', createHandler('create'))
      .get('/payments/:id', createHandler('retrieve'))
      .post('/payments/:id/cancel', createHandler('cancel')),
    /** Every call, as `{ operation, paymentId, url, body }`. */
    requests,
    /** 'up', 'down' (answers 500 and does nothing) or 'stalled' (acts, and never answers). */
    setMode(nextMode) {
      mode = nextMode;
    },
    /**
     * Alters the next call of `operation`: 'create', 'retrieve' or 'cancel'. `fault` may hold `skip`
     * (do not act), `payment` (fields to set), `error` (`[httpStatus, code]`), `rawBody`,
     * `beforeReply(paymentId)` and `dropReply`.
     */
    queueFault(operation, fault) {
      faultQueues[operation].push(fault);
    },
  };
}
