import {
  MIDDLE_STATUSES,
  MIN_WITHDRAWABLE_BALANCE_BANI,
  RuleError,
  assertRemainderForfeited,
  getOrderRole,
  parseEmail,
  parseIban,
  parseSignInCode,
} from '@naveta/rules';

import { insertUser, issueToken } from '../store.js';
import { parseTextField, unwrapField } from '../validation.js';

/** The code that the fake accepts once after each `POST /auth/code`. */
export const SIGN_IN_CODE = '012345';

const USER_FIELDS = [
  'id',
  'displayName',
  'email',
  'activeRole',
  'iban',
  'holderName',
  'language',
  'orderMailEnabled',
  'pushToken',
  'balanceBani',
  'reservedBani',
  'createdAt',
];

/** The fields that `PATCH /me` takes, each with a function that parses it from the body. */
const PROFILE_PARSERS = {
  activeRole: (body) => body.activeRole,
  displayName: (body) => parseTextField(body, 'displayName'),
  holderName: (body) => body.holderName && parseTextField(body, 'holderName'),
  iban: (body) => body.iban && unwrapField('iban', parseIban(body.iban)),
  language: (body) => body.language,
  orderMailEnabled: (body) => body.orderMailEnabled,
  pushToken: (body) => body.pushToken,
};

function presentUser(user) {
  return Object.fromEntries(USER_FIELDS.map((field) => [field, user[field]]));
}

function assertCanSwitchRole(store, user) {
  const order = store.orders.find(
    (candidate) =>
      MIDDLE_STATUSES.includes(candidate.status) &&
      getOrderRole(candidate, user.id) === user.activeRole,
  );
  if (!order) return;
  const { id: orderId, declaredCount, areaText, deadlineAt } = order;
  throw new RuleError('role_switch_blocked', {
    details: { orderId, declaredCount, areaText, deadlineAt },
  });
}

function listDeletionBlockers(store, { id: userId, balanceBani }) {
  const order = store.orders.find(
    (candidate) => !candidate.endedAt && getOrderRole(candidate, userId),
  );
  const canWithdraw = balanceBani >= MIN_WITHDRAWABLE_BALANCE_BANI;
  return [
    order && { code: 'deletion_blocked_by_orders', details: { orderId: order.id } },
    canWithdraw && { code: 'deletion_blocked_by_balance', details: { balanceBani } },
  ].filter(Boolean);
}

function revokeAllTokens(store, user) {
  for (const [token, userId] of store.userIdsByToken) {
    if (userId === user.id) store.userIdsByToken.delete(token);
  }
}

export const accountRoutes = {
  'GET /health': { isPublic: true, handle: () => ({ status: 'ok' }) },

  'GET /settings': {
    isPublic: true,
    handle: () => ({ supportEmail: 'support@example.com', identityProviders: [] }),
  },

  'POST /auth/code': {
    isPublic: true,
    status: 204,
    handle({ store, body }) {
      store.emailsWithCode ??= new Set();
      store.emailsWithCode.add(unwrapField('email', parseEmail(body.email)));
    },
  },

  'POST /auth/session': {
    isPublic: true,
    handle({ store, body }) {
      const email = unwrapField('email', parseEmail(body.email));
      const code = unwrapField('code', parseSignInCode(body.code));
      if (code !== SIGN_IN_CODE || !store.emailsWithCode?.delete(email)) {
        throw new RuleError('code_invalid', { field: 'code' });
      }
      const user =
        store.users.find((candidate) => candidate.email === email) ?? insertUser(store, { email });
      return { token: issueToken(store, user), user: presentUser(user) };
    },
  },

  'POST /auth/providers/:provider/start': {
    isPublic: true,
    handle: ({ params }) => ({ authorizationUrl: `https://${params.provider}.test/authorize` }),
  },

  'DELETE /auth/session': {
    status: 204,
    handle({ store, token, user }) {
      store.userIdsByToken.delete(token);
      user.pushToken = null;
    },
  },

  'DELETE /auth/sessions': {
    status: 204,
    handle({ store, user }) {
      revokeAllTokens(store, user);
      user.pushToken = null;
    },
  },

  'GET /me': { handle: ({ user }) => presentUser(user) },

  'PATCH /me': {
    handle({ store, user, body }) {
      const changes = Object.entries(PROFILE_PARSERS)
        .filter(([field]) => field in body)
        .map(([field, parseField]) => [field, parseField(body)]);
      if (body.activeRole && body.activeRole !== user.activeRole) assertCanSwitchRole(store, user);
      return presentUser(Object.assign(user, Object.fromEntries(changes)));
    },
  },

  'GET /me/export': {
    handle: ({ store, user }) => ({
      formatVersion: 1,
      exportedAt: store.clock.now(),
      user: presentUser(user),
    }),
  },

  'GET /me/deletion': {
    handle: ({ store, user }) => ({
      balanceBani: user.balanceBani,
      blockers: listDeletionBlockers(store, user),
    }),
  },

  'DELETE /me': {
    status: 204,
    handle({ store, user, query }) {
      const [blocker] = listDeletionBlockers(store, user);
      if (blocker) throw new RuleError(blocker.code, blocker);
      assertRemainderForfeited(user, Number(query.forfeitBani));
      revokeAllTokens(store, user);
      Object.assign(user, { email: null, deletedAt: store.clock.now() });
    },
  },
};
