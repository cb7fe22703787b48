import { randomUUID } from 'node:crypto';

import { createSession } from '@naveta/server/src/users/sessions.js';

import { addFunds } from './funds.js';

/** Creates a user with a session, and returns `{ id, email, displayName, token }`. */
export async function createSignedInUser(context, { balanceBani = 0, ...attributes } = {}) {
  const { id, email, displayName } = await context.models.User.create({
    email: `user-${randomUUID()}@example.com`,
    displayName: 'Ana Pop',
    activeRole: 'recycler',
    createdAt: context.clock.now(),
    ...attributes,
  });
  if (balanceBani > 0) await addFunds(context, id, balanceBani);
  return { id, email, displayName, token: await createSession(context, id) };
}
