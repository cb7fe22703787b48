// Builds requests for any route from its zod schemas: valid samples, and hostile variants of them.

import { randomUUID } from 'node:crypto';

import { z } from 'zod';

/** JSON source text, since several of these values do not survive JSON.stringify. */
const HOSTILE_JSON_VALUES = [
  'null',
  'true',
  '-1',
  '0.5',
  '2147483648',
  '9007199254740991',
  '1e999',
  '""',
  '"a\\u0000b"',
  '"\\ud800"',
  '"\'; SELECT $1 $$ %_\\\\ :* & | ! {{x}} $t(x)"',
  `"${'1 a'.repeat(30)}"`,
  `"${'a 1,'.repeat(2000)}"`,
  '{"__proto__":{"a":1},"toString":1,"length":1e9}',
  `${'['.repeat(2000)}${']'.repeat(2000)}`,
];

/** Percent-encoded, as they stand in a URL. */
const HOSTILE_URL_VALUES = [
  '%20',
  '-1',
  '999999999',
  '1e999',
  'NaN',
  'a%00b',
  '%ED%A0%80',
  '%FF',
  '__proto__',
  encodeURIComponent("'; SELECT $1 $$ %_\\ :* & | !"),
  'a%201'.repeat(1500),
  ...['9007199254740991', '[1e999,"\\u0000"]', '{}'].map((json) =>
    Buffer.from(json).toString('base64url'),
  ),
];

const HOSTILE_BODIES = ['{', 'null', '[]', '{"a":'.repeat(15_000), `"${'a'.repeat(200_000)}"`];

/** Valid values for the fields whose rules a JSON schema does not express. */
const SAMPLE_VALUES = {
  amountBani: 20_00,
  code: '123456',
  codeChallenge: 'c'.repeat(43),
  count: 40,
  cursor: undefined,
  email: 'ana@example.com',
  iban: 'RO49AAAA1B31007593840000',
  lat: 44.43,
  lng: 26.1,
  phone: '0712345678',
  skip: randomUUID(),
  toHour: 24,
};

/** Valid bodies for the routes whose fields exclude or depend on one another. */
const SAMPLE_BODIES = {
  'post /auth/session': [
    { email: 'ana@example.com', code: '123456', linkToken: 'token' },
    { providerCode: 'code', codeVerifier: 'v'.repeat(43) },
  ],
  'post /orders/:id/messages': [{ text: 'Hello' }, { phrase: 'on_my_way' }],
  'post /orders/:id/report': [{ kind: 'other', details: 'Details', claimNumber: 1 }],
};

/** Returns one valid value for each branch of `schema`. */
function buildSamples(schema, fieldName) {
  if (fieldName in SAMPLE_VALUES) return [SAMPLE_VALUES[fieldName]];
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches) return branches.flatMap((branch) => buildSamples(branch));
  if (schema.enum || schema.const) return schema.enum ?? [schema.const];

  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {});
      return [
        Object.fromEntries(properties.map(([name, child]) => [name, buildSamples(child, name)[0]])),
      ];
    }
    case 'array':
      return [[buildSamples(schema.items)[0]]];
    case 'string':
      return [schema.format === 'uuid' ? randomUUID() : '1'.repeat(schema.minLength || 1)];
    case 'boolean':
      return [true];
    default:
      return [Math.max(schema.minimum ?? 1, 1)];
  }
}

function buildPartSamples(schema) {
  if (!schema) return [{}];
  return buildSamples(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}

/** Returns `{ params, query, body }` for each form of body that the route takes. */
export function buildSampleRequests(route) {
  const [params] = buildPartSamples(route.params);
  const [query] = buildPartSamples(route.query);
  const bodies = SAMPLE_BODIES[`${route.method} ${route.path}`] ?? buildPartSamples(route.body);
  return bodies.map((body) => ({ params, query, body }));
}

function serializeQuery(query) {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}

/** Returns the `path` and `rawBody` to send. Values in `params` and `query` are already encoded. */
export function serializeRequest(route, { params, query, body, rawBody }) {
  const path = `${route.path.replace(/:(\w+)/g, (_match, name) => params[name])}?${serializeQuery(query)}`;
  if (route.method === 'get') return { path };
  if (route.bodyType !== 'form') return { path, rawBody: rawBody ?? JSON.stringify(body) };
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return { path, headers, rawBody: rawBody ?? serializeQuery(body) };
}

const PLACEHOLDER = 'hostile value';

/** Returns a copy of `value` for each of its descendants, with that one replaced by PLACEHOLDER. */
function listPlaceholderCopies(value) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) =>
    [PLACEHOLDER, ...listPlaceholderCopies(child)].map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
}

function listHostileJsonBodies(body) {
  return listPlaceholderCopies(body).flatMap((copy) =>
    HOSTILE_JSON_VALUES.map((json) => JSON.stringify(copy).replace(`"${PLACEHOLDER}"`, () => json)),
  );
}

function listHostileUrlParts(values) {
  return Object.keys(values).flatMap((name) =>
    [...HOSTILE_URL_VALUES, `1&${name}=2`].map((value) => ({ ...values, [name]: value })),
  );
}

/** Returns overrides of `sample`, each with one hostile value or one hostile body. */
export function listHostileOverrides(route, { params, query, body }) {
  const rawBodies =
    route.method === 'get' ? [] : [...HOSTILE_BODIES, ...listHostileJsonBodies(body)];
  const formBodies = route.bodyType === 'form' ? listHostileUrlParts(body) : [];
  return [
    ...listHostileUrlParts(params).map((values) => ({ params: values })),
    ...listHostileUrlParts(query).map((values) => ({ query: values })),
    ...formBodies.map((values) => ({ body: values })),
    ...rawBodies.map((rawBody) => ({ rawBody })),
  ];
}
