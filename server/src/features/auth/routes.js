import { parseEmail, parseSignInCode } from '@naveta/rules';
import { z } from 'zod';

import { applyParser } from '../../http/schemas.js';
import { createSession } from '../../users/sessions.js';
import { getUserView, userSchema } from '../account/userView.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';

const emailSchema = applyParser(z.string(), parseEmail);

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Mails a sign-in code, whether or not the account exists',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    respond: (context, { body, language }) => sendSignInCode(context, { ...body, language }),
  },
  {
    method: 'post',
    path: '/auth/session',
    summary: 'Trades a sign-in code for a bearer token',
    isPublic: true,
    body: z.object({ email: emailSchema, code: applyParser(z.string(), parseSignInCode) }),
    response: z.strictObject({ token: z.string(), user: userSchema }),
    async respond(context, { body, language }) {
      await redeemSignInCode(context, body);
      const [user] = await context.models.User.findCreateFind({
        where: { email: body.email },
        defaults: { language, createdAt: context.clock.now() },
      });
      return {
        token: await createSession(context, user.id),
        user: await getUserView(context, user.id),
      };
    },
  },
  {
    method: 'delete',
    path: '/auth/session',
    summary: 'Ends the token',
    async write({ models }, { caller }) {
      await models.Session.destroy({ where: { tokenHash: caller.tokenHash } });
    },
  },
];
