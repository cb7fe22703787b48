import { writeFile } from 'node:fs/promises';

import { FEATURES } from '../features/index.js';
import { OPENAPI_FILE, buildOpenApiDocument } from '../http/openApi.js';

await writeFile(OPENAPI_FILE, `${JSON.stringify(buildOpenApiDocument(FEATURES), null, 2)}\n`);
