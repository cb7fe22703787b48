import { LANGUAGES, ROLES, TEXT_FIELDS, parseIban } from '@naveta/rules';
import { z } from 'zod';

import { applyParser, createTextSchema } from '../../http/schemas.js';
import { lockCaller } from '../../users/locks.js';
import { assertCanLeaveRole } from '../orders/userData.js';
import { getUserView, userSchema } from './userView.js';

const changesSchema = z
  .object({
    displayName: createTextSchema(TEXT_FIELDS.displayName),
    activeRole: z.enum(ROLES),
    iban: applyParser(z.string(), parseIban).nullable(),
    holderName: createTextSchema(TEXT_FIELDS.holderName).nullable(),
    language: z.enum(LANGUAGES),
    orderMailEnabled: z.boolean(),
    pushToken: createTextSchema({ maxLength: 500 }).nullable(),
  })
  .partial();

export const accountRoutes = [
  {
    method: 'get',
    path: '/me',
    summary: 'The caller',
    response: userSchema,
    respond: (context, { caller }) => getUserView(context, caller.id),
  },
  {
    method: 'patch',
    path: '/me',
    summary: "Changes the caller's profile",
    body: changesSchema,
    response: userSchema,
    async write(context, { caller, body }) {
      const user = await lockCaller(context, caller.id);
      if (body.activeRole && body.activeRole !== user.activeRole)
        await assertCanLeaveRole(context, user);
      await user.update(body);
    },
    respond: (context, { caller }) => getUserView(context, caller.id),
  },
];
