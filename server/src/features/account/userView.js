import { LANGUAGES, ROLES } from '@naveta/rules';
import { z } from 'zod';

import { idSchema, timeSchema } from '../../http/schemas.js';

export const userSchema = z
  .strictObject({
    id: idSchema,
    displayName: z.string(),
    email: z.string(),
    activeRole: z.enum(ROLES).nullable(),
    iban: z.string().nullable(),
    holderName: z.string().nullable(),
    language: z.enum(LANGUAGES),
    orderMailEnabled: z.boolean(),
    pushToken: z.string().nullable(),
    balanceBani: z.int(),
    reservedBani: z.int(),
    createdAt: timeSchema,
  })
  .meta({ id: 'User' });

export function getUserView({ models }, userId) {
  return models.User.findByPk(userId, { attributes: Object.keys(userSchema.shape), raw: true });
}
