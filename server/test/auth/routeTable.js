import { GOOGLE_WALLET, IBAN } from '../money/support.js';

const POSITION = { lat: 44.43, lng: 26.1 };
const ADDRESS = { addressText: 'Strada Lalelelor 2, București', ...POSITION };

/** A route that needs no token, and answers `status` with or without one. */
const allowAnyone = (status, request) => ({ noToken: status, stranger: status, ...request });
/** A route that answers 401 with no token, and `status` to a stranger. */
const requireToken = (status, request) => ({ noToken: 401, stranger: status, ...request });
/** A route whose `:id` names another user's `resource`, which a stranger must not find. */
const hideResource = (resource, body) => requireToken(404, { resource, body });

/** Every route. Those that need a token get a valid request from a collector with 100 RON. */
export const ROUTE_TABLE = {
  'GET /health': allowAnyone(200),
  'GET /settings': allowAnyone(200),
  'GET /privacy': allowAnyone(200),
  'GET /terms': allowAnyone(200),
  'GET /delete-account': allowAnyone(200),

  'POST /auth/code': allowAnyone(400),
  'POST /auth/session': allowAnyone(400),
  'POST /auth/providers/:provider/start': allowAnyone(400),
  'GET /auth/providers/:provider/callback': allowAnyone(303),
  'POST /auth/providers/:provider/callback': allowAnyone(303),
  'DELETE /auth/session': requireToken(204),
  'DELETE /auth/sessions': requireToken(204),

  'GET /me': requireToken(200),
  'PATCH /me': requireToken(200, { body: { displayName: 'Radu' } }),
  'GET /me/export': requireToken(200),
  'GET /me/deletion': requireToken(200),
  'DELETE /me': requireToken(422),

  'GET /orders': requireToken(200, { query: POSITION }),
  'GET /orders/clusters': requireToken(200, { query: POSITION }),
  'GET /orders/mine': requireToken(200),
  'GET /orders/history': requireToken(200),
  'POST /orders': requireToken(422, { body: { ...ADDRESS, declaredCount: 10 } }),
  'GET /orders/:id': hideResource('order'),
  'POST /orders/:id/claim': requireToken(409, { resource: 'order', body: { version: 1 } }),
  'POST /orders/:id/release': hideResource('order'),
  'POST /orders/:id/pickup': hideResource('order', { actualCount: 40 }),
  'POST /orders/:id/confirm': hideResource('pickedUpOrder', { count: 40 }),
  'POST /orders/:id/dispute': hideResource('pickedUpOrder', { reason: 'Wrong count' }),
  'POST /orders/:id/cancel': requireToken(403, { resource: 'openOrder' }),
  'POST /orders/:id/request-release': hideResource('order'),
  'POST /orders/:id/answer': hideResource('order', { question: 'bottles_taken', answer: true }),

  'GET /orders/:id/messages': hideResource('order'),
  'POST /orders/:id/messages': hideResource('order', { text: 'Hello' }),
  'POST /orders/:id/messages/read': hideResource('order', { messageId: crypto.randomUUID() }),
  'POST /orders/:id/rating': hideResource('completedOrder', { rating: 1 }),
  'POST /orders/:id/report': hideResource('order', { kind: 'abusive' }),
  'POST /orders/:id/block': hideResource('order'),
  'GET /blocks': requireToken(200),
  'DELETE /blocks/:id': requireToken(204, { resource: 'block' }),
  'GET /addresses': requireToken(200),
  'POST /addresses': requireToken(201, { body: ADDRESS }),
  'PUT /addresses/:id': hideResource('address', ADDRESS),
  'DELETE /addresses/:id': requireToken(204, { resource: 'address' }),
  'GET /runs/suggestion': requireToken(200, { query: POSITION }),
  'GET /runs/return-point': requireToken(200, { query: POSITION }),

  'GET /wallet': requireToken(200),
  'POST /wallet/deposit': requireToken(200, { body: { amountBani: 20_00, wallet: GOOGLE_WALLET } }),
  'GET /wallet/deposits/:id': hideResource('deposit'),
  'POST /wallet/withdrawals': requireToken(201, { body: { amountBani: 10_00, iban: IBAN } }),
  // The gateway's signature authenticates this route, and a bearer token does not replace it.
  'POST /payments/webhook': allowAnyone(401),
  'GET /payments/return/:id': allowAnyone(302, { resource: 'deposit' }),

  'GET /notifications': requireToken(200),
  'POST /notifications/read': requireToken(200),
  'GET /progress': requireToken(200),
  'GET /geo/search': requireToken(200, { query: { q: 'Zorelelor 17' } }),
  'GET /geo/reverse': requireToken(200, { query: POSITION }),
  'POST /geo/area': requireToken(200, { body: ADDRESS }),
};
