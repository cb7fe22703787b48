import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';

import { FEATURES } from '../../src/features/index.js';
import { OPENAPI_FILE, buildOpenApiDocument } from '../../src/http/openApi.js';

it('docs/openapi.json matches the routes', async () => {
  const savedDocument = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));
  const isCurrent =
    JSON.stringify(savedDocument) === JSON.stringify(buildOpenApiDocument(FEATURES));
  assert.ok(isCurrent, 'docs/openapi.json is out of date: run npm run openapi');
});
