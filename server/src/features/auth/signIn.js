import { randomUUID } from 'node:crypto';

import { IDENTITY_PROVIDER_NAMES, MINUTE_MS, RuleError } from '@naveta/rules';

import { selectRow } from '../../db/query.js';
import { runInTransaction } from '../../db/transactions.js';
import { lockCaller } from '../../users/locks.js';
import { createSession } from '../../users/sessions.js';
import { getUserView } from '../account/userView.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { TERMS_VERSION } from '../pages/termsVersion.js';
import { encryptValue } from './encryption.js';
import { issueOneTimeToken, redeemOneTimeToken } from './oneTimeTokens.js';
import { redeemProviderCode } from './providerSignIn.js';
import { redeemSignInCode } from './signInCodes.js';

/** Holds a provider's identity while its owner fetches our e-mail code. */
export const LINK_TOKEN = { name: 'link', lifetimeMs: 30 * MINUTE_MS };

// The no-op update locks an existing row, so the account cannot be deleted during the sign-in.
const UPSERT_USER_SQL = `
  INSERT INTO users (id, email, display_name, language, created_at)
  VALUES ($newId, $email, $displayName, $language, $now)
  ON CONFLICT (email) WHERE email IS NOT NULL DO UPDATE SET revision = users.revision
  RETURNING id AS "userId", id = $newId AS "isNew"`;

/** Returns `{ user, isNew }`, with the user locked. Signing up accepts the current terms. */
async function findOrCreateUser(context, { email, displayName = '', language }) {
  const now = context.clock.now();
  const bind = { newId: randomUUID(), email, displayName, language, now };
  const { userId, isNew } = await selectRow(context, UPSERT_USER_SQL, bind);
  if (isNew) {
    await context.models.TermsAcceptance.create({
      userId,
      version: TERMS_VERSION,
      acceptedAt: now,
    });
  }
  return { user: await lockCaller(context, userId), isNew };
}

async function saveRefreshToken(context, { issuer, subject, refreshToken }) {
  if (!refreshToken) return;
  const encryptedRefreshToken = await encryptValue(context, refreshToken);
  await context.models.Identity.update({ encryptedRefreshToken }, { where: { issuer, subject } });
}

/** Joins `identity` to the account of its address, which the caller has proved. Returns its id. */
async function linkIdentity(context, identity, language) {
  const { issuer, subject, provider, email, displayName } = identity;
  const { user, isNew } = await findOrCreateUser(context, { email, displayName, language });
  // Unlike `create`, `bulkCreate` does not throw when it ignores a duplicate.
  await context.models.Identity.bulkCreate(
    [{ issuer, subject, provider, userId: user.id, createdAt: context.clock.now() }],
    { ignoreDuplicates: true },
  );
  await saveRefreshToken(context, identity);
  if (!isNew) {
    const params = { providerName: IDENTITY_PROVIDER_NAMES[provider] };
    await notifyUser(context, user, { kind: 'provider_linked', params, mail: 'always' });
  }
  return user.id;
}

/** Returns the id of the account that `identity` opens, or null if that takes our e-mail code. */
async function resolveIdentity(context, identity, language) {
  const { Identity, User } = context.models;
  const { issuer, subject, email, isEmailTrusted } = identity;
  const knownIdentity = await Identity.findOne({ where: { issuer, subject } });
  if (knownIdentity) {
    await lockCaller(context, knownIdentity.userId);
    await saveRefreshToken(context, identity);
    return knownIdentity.userId;
  }
  if (!email) throw new RuleError('provider_sign_in_failed');
  const canSignUp = isEmailTrusted && (await User.count({ where: { email } })) === 0;
  return canSignUp ? linkIdentity(context, identity, language) : null;
}

async function openSession(context, userId) {
  return { token: await createSession(context, userId), user: await getUserView(context, userId) };
}

export async function signInWithProvider(context, { providerCode, codeVerifier, language }) {
  const identity = await redeemProviderCode(context, { providerCode, codeVerifier });
  const session = await runInTransaction(context, async () => {
    const userId = await resolveIdentity(context, identity, language);
    return userId && openSession(context, userId);
  });
  if (session) return session;

  const linkToken = await issueOneTimeToken(context, LINK_TOKEN, identity);
  throw new RuleError('email_confirmation_required', {
    details: { email: identity.email, linkToken },
  });
}

/** A `linkToken` that has expired, or that names another address, links nothing. */
export async function signInWithEmail(context, { email, code, linkToken, language }) {
  await redeemSignInCode(context, { email, code });
  return runInTransaction(context, async () => {
    const identity = linkToken && (await redeemOneTimeToken(context, LINK_TOKEN, linkToken));
    if (identity?.email === email) {
      return openSession(context, await linkIdentity(context, identity, language));
    }
    const { user } = await findOrCreateUser(context, { email, language });
    return openSession(context, user.id);
  });
}
