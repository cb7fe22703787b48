import { TEXT_FIELDS, assertInRomania } from '@naveta/rules';
import { z } from 'zod';

import { createTextSchema, queryLatSchema, queryLngSchema } from '../../http/schemas.js';
import { resolveAreaText } from './areaText.js';
import { findPlaceAt } from './reverse.js';
import { searchLocalities, searchPlaces } from './search/searchPlaces.js';

const placeSchema = z
  .strictObject({
    label: z.string(),
    areaText: z.string(),
    lat: z.number(),
    lng: z.number(),
    precision: z.enum(['house', 'street', 'locality']),
  })
  .meta({ id: 'Place' });

const searchQuerySchema = z
  .object({
    q: createTextSchema({ ...TEXT_FIELDS.addressText, required: false }),
    lat: queryLatSchema.optional(),
    lng: queryLngSchema.optional(),
    precision: z.literal('locality').optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, { path: ['lat'] })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, { path: ['lng'] });

export const placeRoutes = [
  {
    method: 'get',
    path: '/geo/search',
    summary: 'Places that match a typed address, best first',
    query: searchQuerySchema,
    response: z.strictObject({ places: z.array(placeSchema) }),
    respond: async (context, { query: { q, lat, lng, precision } }) => {
      const search = precision === 'locality' ? searchLocalities : searchPlaces;
      const position = lat === undefined ? null : { lat, lng };
      return { places: await search(context, { text: q ?? '', position }) };
    },
  },
  {
    method: 'get',
    path: '/geo/reverse',
    summary: 'The nearest house, else street, else locality',
    query: z.object({ lat: queryLatSchema, lng: queryLngSchema }),
    response: z.strictObject({ place: placeSchema.nullable() }),
    respond: async (context, { query }) => ({ place: await findPlaceAt(context, query) }),
  },
  {
    method: 'post',
    path: '/geo/area',
    summary: 'The area text that collectors would see for an address',
    body: z.object({
      addressText: createTextSchema(TEXT_FIELDS.addressText),
      lat: z.number().min(-90).max(90),
      lng: z.number().min(-180).max(180),
    }),
    response: z.strictObject({ areaText: z.string() }),
    async respond(context, { body }) {
      assertInRomania(body);
      return { areaText: await resolveAreaText(context, body) };
    },
  },
];
