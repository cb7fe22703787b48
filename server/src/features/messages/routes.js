import { MESSAGE_PHRASES, MESSAGE_TEXT_FIELD } from '@naveta/rules';
import { z } from 'zod';

import { createTextSchema, idParamsSchema, idSchema, timeSchema } from '../../http/schemas.js';
import { markMessagesRead, sendMessage } from './service.js';
import { getSentMessage, getThread } from './threads.js';

const phraseSchema = z.enum(Object.keys(MESSAGE_PHRASES));

const newMessageSchema = z
  .object({
    text: createTextSchema(MESSAGE_TEXT_FIELD).nullish(),
    phrase: phraseSchema.nullish(),
  })
  .refine(({ text, phrase }) => Boolean(text) !== Boolean(phrase), { path: ['text'] });

const messageSchema = z
  .strictObject({
    id: idSchema,
    own: z.boolean(),
    text: z.string(),
    phrase: phraseSchema.nullable(),
    read: z.boolean(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Message' });

function toReader({ caller, language, params }) {
  return { orderId: params.id, userId: caller.id, language };
}

export const messageRoutes = [
  {
    method: 'get',
    path: '/orders/:id/messages',
    summary: "The messages of the order's latest claim, oldest first, for whoever sees its address",
    params: idParamsSchema,
    response: z.strictObject({ messages: z.array(messageSchema), canSend: z.boolean() }),
    respond: (context, input) => getThread(context, toReader(input)),
  },
  {
    method: 'post',
    path: '/orders/:id/messages',
    summary: 'Sends either text or a phrase to the other party of a claimed or picked-up order',
    params: idParamsSchema,
    body: newMessageSchema,
    status: 201,
    response: messageSchema,
    write: (context, input) => sendMessage(context, { ...input.body, ...toReader(input) }),
    respond: (context, input) => getSentMessage(context, { ...input.result, ...toReader(input) }),
  },
  {
    method: 'post',
    path: '/orders/:id/messages/read',
    summary: 'Marks received messages as read, up to and including one of them',
    params: idParamsSchema,
    body: z.object({ messageId: idSchema }),
    write: (context, input) => markMessagesRead(context, { ...input.body, ...toReader(input) }),
  },
];
