import { DEPOSIT_RANGE, RuleError, WALLET_KINDS, checkAmountRange } from '@naveta/rules';
import { z } from 'zod';

import { applyParser } from '../../http/schemas.js';
import {
  createDeposit,
  getDeposit,
  requestLookup,
  submitDeposit,
  waitForSubmission,
} from './service.js';
import { depositIdSchema, depositSchema } from './view.js';

const DEPOSIT_LIMIT = { name: 'deposit', points: 120, durationSeconds: 3600 };

const depositParamsSchema = z.object({ id: depositIdSchema });

const walletSchema = z.object({
  kind: z.enum(WALLET_KINDS),
  token: z.string().min(1).describe("Google Pay's token, or the JSON of Apple Pay's paymentData"),
  network: z.string().min(1).max(40),
  last4: z.string().max(20).nullish(),
  displayName: z.string().max(100).nullish().describe("Apple Pay's name for the card"),
  cardType: z.enum(['debit', 'credit', 'prepaid', 'store']).nullish(),
  transactionId: z.string().max(200).nullish().describe("Apple Pay's transactionIdentifier"),
});

async function handleWebhook(context, { request }) {
  const { gateway } = context;
  const rawBody = request.body ?? Buffer.alloc(0);
  if (!gateway?.isWebhookAuthentic(rawBody, request.headers)) throw new RuleError('unauthorized');

  const { data: id } = depositIdSchema.safeParse(gateway.readWebhookPaymentId(rawBody));
  if (id) await requestLookup(context, { id });
  return { received: true };
}

export const depositRoutes = [
  {
    method: 'post',
    path: '/wallet/deposit',
    summary:
      "Charges a device wallet's token, and credits the net amount once the gateway confirms",
    rateLimit: DEPOSIT_LIMIT,
    body: z.object({
      amountBani: applyParser(z.int(), (amountBani) => checkAmountRange(amountBani, DEPOSIT_RANGE)),
      wallet: walletSchema,
    }),
    response: depositSchema,
    write: (context, { caller, body }) =>
      createDeposit(context, {
        userId: caller.id,
        amountBani: body.amountBani,
        walletKind: body.wallet.kind,
      }),
    async respond(context, { caller, body, result: id, isReplay }) {
      if (isReplay) await waitForSubmission(context, id);
      else await submitDeposit(context, id, body.wallet);
      return getDeposit(context, { id, userId: caller.id });
    },
  },
  {
    method: 'get',
    path: '/wallet/deposits/:id',
    summary: "One of the caller's deposits",
    params: depositParamsSchema,
    response: depositSchema,
    respond: (context, { caller, params }) =>
      getDeposit(context, { id: params.id, userId: caller.id }),
  },
  {
    method: 'post',
    path: '/payments/webhook',
    summary: "The gateway's signed event. It only makes the server look the payment up",
    isPublic: true,
    bodyType: 'raw',
    response: z.strictObject({ received: z.literal(true) }),
    respond: handleWebhook,
  },
  {
    method: 'get',
    path: '/payments/return/:id',
    summary: 'Sends the browser back to the app after 3-D Secure. It is no proof of payment',
    isPublic: true,
    params: depositParamsSchema,
    status: 302,
    async respond(context, { params, response }) {
      await requestLookup(context, { id: params.id, status: 'pending' });
      response.redirect(context.settings.PAYMENTS_APP_RETURN_URL);
    },
  },
];
