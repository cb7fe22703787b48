import { z } from 'zod';

import { idParamsSchema, queryLatSchema, queryLngSchema } from '../../http/schemas.js';
import { listOrderClusters } from './clusters.js';
import { listNearbyOrders } from './nearby.js';
import { listCurrentOrders, listEndedOrders } from './partyQueries.js';
import { historyQuerySchema, mapQuerySchema } from './requestSchemas.js';
import { partyOrderSchema, publicOrderSchema, visibleOrderSchema } from './responseSchemas.js';
import { getVisibleOrder } from './viewOrder.js';

function toMapSearch({ caller, query: { lat, lng, ...filters } }) {
  return { userId: caller.id, origin: { lat, lng }, ...filters };
}

/** The revision comes with the token lookup, so an unchanged poll costs one query. */
async function respondToPoll(context, { caller, request, response }) {
  const etag = `"${caller.id}.${caller.revision}"`;
  response.setHeader('ETag', etag);
  // Not `request.fresh`, which is false whenever a client also sends Cache-Control: no-cache.
  if (request.headers['if-none-match']?.includes(etag)) return response.status(304).end();
  return { orders: await listCurrentOrders(context, caller.id), revision: caller.revision };
}

export const orderReadRoutes = [
  {
    method: 'get',
    path: '/orders/mine',
    summary: "The caller's live and recently ended orders in both roles. Honours If-None-Match",
    response: z.strictObject({ orders: z.array(partyOrderSchema), revision: z.int() }),
    respond: respondToPoll,
  },
  {
    method: 'get',
    path: '/orders',
    summary: 'The nearest 200 open orders of other users',
    query: mapQuerySchema,
    response: z.strictObject({
      orders: z.array(publicOrderSchema),
      nextCursor: z.string().nullable(),
    }),
    respond: (context, input) => listNearbyOrders(context, toMapSearch(input)),
  },
  {
    method: 'get',
    path: '/orders/clusters',
    summary: 'Counts by area of the open orders that lie beyond a cursor of GET /orders',
    query: mapQuerySchema,
    response: z.strictObject({
      clusters: z.array(
        z.strictObject({ lat: z.number(), lng: z.number(), count: z.int(), capped: z.boolean() }),
      ),
    }),
    respond: async (context, input) => ({
      clusters: await listOrderClusters(context, toMapSearch(input)),
    }),
  },
  {
    method: 'get',
    path: '/orders/history',
    summary: "The caller's ended orders, latest first",
    query: historyQuerySchema,
    response: z.strictObject({
      orders: z.array(partyOrderSchema),
      nextCursor: z.string().nullable(),
    }),
    respond: (context, { caller, query }) =>
      listEndedOrders(context, { ...query, userId: caller.id }),
  },
  {
    method: 'get',
    path: '/orders/:id',
    summary: 'One order. A stranger gets the public form while it is open, else 404',
    params: idParamsSchema,
    query: z.object({ lat: queryLatSchema.optional(), lng: queryLngSchema.optional() }),
    response: visibleOrderSchema,
    respond(context, { caller, params, query }) {
      const origin = 'lat' in query && 'lng' in query ? query : null;
      return getVisibleOrder(context, { orderId: params.id, userId: caller.id, origin });
    },
  },
];
