import assert from 'node:assert/strict';
import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { after, describe, test } from 'node:test';

import { LANGUAGES } from '@naveta/rules';

import { ROOT_DIRECTORY } from '../../backend/nodeProcess.js';
import { runExpo } from '../../expoCli.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/dist', `test-${process.pid}`);
const BUILD_SETTINGS = {
  API_URL: 'https://api.naveta.example',
  APPLE_MERCHANT_ID: 'merchant.example.naveta',
  GOOGLE_MAPS_API_KEY: 'example-key',
};
// The Hermes compiler's only Linux build is for x64.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const SHIPPED_SOURCE = /^\/(mobile|rules)\/(?!test\/)/;
const BROWSER_ONLY_SOURCE = /\/node_modules\/(leaflet|react-dom|react-native-web)\//;
/** Captures the language of a file or directory such as date-fns/locale/en-US/. */
const LOCALE_SOURCE = /\/node_modules\/.*\/locale(?:s|-data)?\/([a-z]{2,3})(?:-\w+)*(?:\/|\.\w+$)/;

async function readExportedJson(relativePath) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

await runExpo(
  'mobile',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  ],
  BUILD_SETTINGS,
);
after(() => rm(OUTPUT_DIRECTORY, { recursive: true }));
const { fileMetadata } = await readExportedJson('metadata.json');

for (const platform of PLATFORMS) {
  describe(`the production bundle for ${platform}`, async () => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = await readExportedJson(`${bundle}.map`);

    test('holds the real device services', async (testContext) => {
      assert.ok(sources.includes('/mobile/services/device/NativeMapView.jsx'));
      assert.ok(sources.includes('/mobile/services/device/secureTokenStore.js'));

      const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundle));
      const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
      testContext.diagnostic(
        `${platform}: ${(size / 1e6).toFixed(2)} MB of ${format}, ${sources.length} modules`,
      );
    });

    test('holds nothing from dev/, the server or tests', () => {
      const ownSources = sources.filter((source) =>
        /^\/(?!node_modules\/(?!@naveta\/))/.test(source),
      );
      assert.deepEqual(
        ownSources.filter((source) => !SHIPPED_SOURCE.test(source)),
        [],
      );
    });

    test('holds no browser library', () => {
      assert.deepEqual(
        sources.filter((source) => BROWSER_ONLY_SOURCE.test(source)),
        [],
      );
    });

    test('holds one icon font', () => {
      assert.equal(assets.filter(({ ext }) => ['otf', 'ttf'].includes(ext)).length, 1);
    });

    test("holds locale data for the app's languages only", () => {
      const languages = new Set(
        sources.map((source) => LOCALE_SOURCE.exec(source)?.[1]).filter(Boolean),
      );
      assert.deepEqual(languages, new Set(LANGUAGES));
    });
  });
}
