import {
  ACTUAL_COUNT_RANGE,
  CONFIRMED_COUNT_RANGE,
  RELEASE_REASONS,
  TEXT_FIELDS,
} from '@naveta/rules';
import { z } from 'zod';

import { createCountSchema, createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { answerQuestion, requestRelease } from './prompts.js';
import { newOrderSchema } from './requestSchemas.js';
import { partyOrderSchema, questionSchema, visibleOrderSchema } from './responseSchemas.js';
import {
  cancelOrder,
  claimOrder,
  confirmOrder,
  disputeOrder,
  pickUpOrder,
  postOrder,
  releaseOrder,
} from './service.js';
import { getOrderAfterAction } from './viewOrder.js';

/** POST /orders/:id/<name> runs `action` on the body's `fields`, and answers with the order. */
function createActionRoute({ name, summary, fields, action }) {
  return {
    method: 'post',
    path: `/orders/:id/${name}`,
    summary,
    params: idParamsSchema,
    body: fields && z.object(fields),
    response: visibleOrderSchema,
    write: (context, { caller, params, body }) =>
      action(context, { ...body, orderId: params.id, userId: caller.id }),
    respond: (context, { caller, params }) =>
      getOrderAfterAction(context, { orderId: params.id, userId: caller.id }),
  };
}

export const orderActionRoutes = [
  {
    method: 'post',
    path: '/orders',
    summary: 'Posts an order',
    body: newOrderSchema,
    status: 201,
    response: partyOrderSchema,
    write: (context, { caller, body }) => postOrder(context, { ...body, userId: caller.id }),
    respond: (context, { caller, result }) =>
      getOrderAfterAction(context, { orderId: result, userId: caller.id }),
  },
  createActionRoute({
    name: 'claim',
    summary: 'Claims an open order and reserves its cost. A lost race is 409 order_taken',
    fields: { version: z.int().min(0) },
    action: claimOrder,
  }),
  createActionRoute({
    name: 'release',
    summary: 'The collector gives up a claim, which frees the reserved funds',
    fields: { reason: z.enum(RELEASE_REASONS).nullish() },
    action: releaseOrder,
  }),
  createActionRoute({
    name: 'pickup',
    summary: 'The collector records how many bottles were picked up',
    fields: { actualCount: createCountSchema(ACTUAL_COUNT_RANGE) },
    action: pickUpOrder,
  }),
  createActionRoute({
    name: 'confirm',
    summary:
      "The recycler confirms. The collector's count settles the order, and any other disputes it",
    fields: { count: createCountSchema(CONFIRMED_COUNT_RANGE) },
    action: confirmOrder,
  }),
  createActionRoute({
    name: 'dispute',
    summary: 'The recycler reports a problem with a pickup',
    fields: {
      reason: createTextSchema(TEXT_FIELDS.reason),
      count: createCountSchema(CONFIRMED_COUNT_RANGE).nullish(),
    },
    action: disputeOrder,
  }),
  createActionRoute({
    name: 'cancel',
    summary: 'The recycler cancels an open order',
    action: cancelOrder,
  }),
  createActionRoute({
    name: 'request-release',
    summary: 'The recycler asks the collector to release the claim',
    action: requestRelease,
  }),
  createActionRoute({
    name: 'answer',
    summary:
      "The recycler answers the order's pendingQuestion. Yes to bottles_taken files a report",
    fields: { question: questionSchema, answer: z.boolean() },
    action: answerQuestion,
  }),
];
