import { ADDRESS_LABEL_FIELD } from '@naveta/rules';
import { z } from 'zod';

import { createTextSchema, idParamsSchema, idSchema } from '../../http/schemas.js';
import { doorDetailsSchema, newOrderSchema, pickupHoursSchema } from '../orders/requestSchemas.js';
import { partyOrderSchema } from '../orders/responseSchemas.js';
import {
  createAddress,
  deleteAddress,
  getAddress,
  listAddresses,
  replaceAddress,
} from './service.js';

const addressFieldsSchema = newOrderSchema
  .pick({ addressText: true, lat: true, lng: true })
  .extend({
    label: createTextSchema(ADDRESS_LABEL_FIELD).nullable().default(null),
    approximate: z.boolean().default(false),
    doorDetails: doorDetailsSchema.nullable().default(null),
    pickupHours: pickupHoursSchema.nullable().default(null),
    stairsWithoutLift: z.boolean().default(false),
  });

const savedAddressSchema = partyOrderSchema
  .pick({
    addressText: true,
    lat: true,
    lng: true,
    approximate: true,
    doorDetails: true,
    pickupHours: true,
    stairsWithoutLift: true,
    createdAt: true,
  })
  .required()
  .extend({ id: idSchema, label: z.string().nullable() })
  .meta({ id: 'SavedAddress' });

export const addressRoutes = [
  {
    method: 'get',
    path: '/addresses',
    summary: "The caller's saved addresses, oldest first",
    response: z.strictObject({ addresses: z.array(savedAddressSchema) }),
    respond: async (context, { caller }) => ({
      addresses: await listAddresses(context, caller.id),
    }),
  },
  {
    method: 'post',
    path: '/addresses',
    summary: 'Saves an address with its door details and pickup hours',
    body: addressFieldsSchema,
    status: 201,
    response: savedAddressSchema,
    write: (context, { caller, body }) =>
      createAddress(context, { userId: caller.id, fields: body }),
    respond: (context, { caller, result }) =>
      getAddress(context, { id: result, userId: caller.id }),
  },
  {
    method: 'put',
    path: '/addresses/:id',
    summary: 'Replaces a saved address. Orders already posted keep their own copy',
    params: idParamsSchema,
    body: addressFieldsSchema,
    response: savedAddressSchema,
    write: (context, { caller, params, body }) =>
      replaceAddress(context, { id: params.id, userId: caller.id, fields: body }),
    respond: (context, { caller, params }) =>
      getAddress(context, { id: params.id, userId: caller.id }),
  },
  {
    method: 'delete',
    path: '/addresses/:id',
    summary: 'Deletes a saved address. Safe to repeat',
    params: idParamsSchema,
    write: (context, { caller, params }) =>
      deleteAddress(context, { id: params.id, userId: caller.id }),
  },
];
