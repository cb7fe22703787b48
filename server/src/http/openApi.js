import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { ERRORS } from '@naveta/rules';
import { z } from 'zod';

import { listRoutes } from './createApp.js';
import { IDEMPOTENCY_KEY_PATTERN, acceptsIdempotencyKey } from './idempotency.js';

export const OPENAPI_FILE = new URL('../../../docs/openapi.json', import.meta.url);

export const errorSchema = z
  .strictObject({
    error: z.strictObject({
      code: z.enum(Object.keys(ERRORS)),
      message: z.string(),
      field: z.string().optional(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'Error' });

const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z.string().regex(IDEMPOTENCY_KEY_PATTERN).optional(),
});

function describeContent(schema, bodyType) {
  const mediaType = bodyType === 'form' ? 'application/x-www-form-urlencoded' : 'application/json';
  return schema && { [mediaType]: { schema } };
}

function describeRoute(route) {
  const status = route.status ?? (route.response ? 200 : 204);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params: route.params,
      query: route.query,
      headers: acceptsIdempotencyKey(route) ? idempotencyHeadersSchema : undefined,
      body: route.body && { content: describeContent(route.body, route.bodyType) },
    },
    responses: {
      [status]: { description: 'Success', content: describeContent(route.response) },
      default: { description: 'Refusal or failure', content: describeContent(errorSchema) },
    },
  };
}

export function buildOpenApiDocument(features) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const route of listRoutes(features)) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Naveta API', version: '1.0.0' },
  });
}
