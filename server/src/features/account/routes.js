import { LANGUAGES, ROLES, TEXT_FIELDS, parseIban } from '@naveta/rules';
import { z } from 'zod';

import {
  applyParser,
  createQueryNumberSchema,
  createTextSchema,
  timeSchema,
} from '../../http/schemas.js';
import { exportAccount } from './dataExport.js';
import { deleteAccount, getDeletionStatus } from './deletion.js';
import { updateProfile } from './profile.js';
import { getUserView, userSchema } from './userView.js';

const EXPORT_LIMIT = { name: 'export', points: 10, durationSeconds: 3600 };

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

const blockerSchema = z.strictObject({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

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
    write: (context, { caller, body }) => updateProfile(context, caller.id, body),
    respond: (context, { caller }) => getUserView(context, caller.id),
  },
  {
    method: 'get',
    path: '/me/export',
    summary: "The caller's personal data, from every feature",
    rateLimit: EXPORT_LIMIT,
    response: z.looseObject({ formatVersion: z.int(), exportedAt: timeSchema }),
    respond: (context, { caller }) => exportAccount(context, caller.id),
  },
  {
    method: 'get',
    path: '/me/deletion',
    summary: "What the deletion of the caller's account is waiting for, as error codes",
    response: z.strictObject({ balanceBani: z.int(), blockers: z.array(blockerSchema) }),
    respond: (context, { caller }) => getDeletionStatus(context, caller.id),
  },
  {
    method: 'delete',
    path: '/me',
    summary: "Deletes the caller's account. forfeitBani must equal any balance that remains",
    query: z.object({ forfeitBani: createQueryNumberSchema(z.int().min(0)).optional() }),
    write: (context, { caller, query }) => deleteAccount(context, { userId: caller.id, ...query }),
  },
];
