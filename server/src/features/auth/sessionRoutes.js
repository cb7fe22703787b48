import { parseEmail, parseSignInCode } from '@naveta/rules';
import { z } from 'zod';

import { applyParser } from '../../http/schemas.js';
import { userSchema } from '../account/userView.js';
import { IP_SEND_LIMIT, IP_SIGN_IN_LIMIT } from './limits.js';
import { signInWithEmail, signInWithProvider } from './signIn.js';
import { sendSignInCode } from './signInCodes.js';
import { signOut } from './signOut.js';

const emailSchema = applyParser(z.string(), parseEmail);
const oneTimeTokenSchema = z.string().min(1).max(100);

/** Used in place of a zod union, whose error would not name the field at fault. */
function requireCredentialFields(credentials, parseContext) {
  const requiredFields = credentials.providerCode ? ['codeVerifier'] : ['email', 'code'];
  for (const field of requiredFields) {
    if (!credentials[field]) parseContext.addIssue({ code: 'custom', path: [field] });
  }
}

const credentialsSchema = z
  .object({
    email: emailSchema,
    code: applyParser(z.string(), parseSignInCode),
    linkToken: oneTimeTokenSchema,
    providerCode: oneTimeTokenSchema,
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  })
  .partial()
  .superRefine(requireCredentialFields)
  .meta({
    description:
      'Either email and code, with an optional linkToken, or providerCode and codeVerifier',
  });

export const sessionRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Mails a sign-in code, whether or not the account exists',
    isPublic: true,
    rateLimit: IP_SEND_LIMIT,
    body: z.object({ email: emailSchema }),
    respond: (context, { body, language }) => sendSignInCode(context, { ...body, language }),
  },
  {
    method: 'post',
    path: '/auth/session',
    summary: "Trades an e-mail code, or a provider sign-in's code, for a bearer token",
    isPublic: true,
    rateLimit: IP_SIGN_IN_LIMIT,
    body: credentialsSchema,
    response: z.strictObject({ token: z.string(), user: userSchema }),
    respond(context, { body, language }) {
      const signIn = body.providerCode ? signInWithProvider : signInWithEmail;
      return signIn(context, { ...body, language });
    },
  },
  {
    method: 'delete',
    path: '/auth/session',
    summary: 'Ends the token, and clears the push token',
    write: (context, { caller }) =>
      signOut(context, { userId: caller.id, tokenHash: caller.tokenHash }),
  },
  {
    method: 'delete',
    path: '/auth/sessions',
    summary: "Ends all of the caller's tokens, and clears the push token",
    write: (context, { caller }) => signOut(context, { userId: caller.id }),
  },
];
