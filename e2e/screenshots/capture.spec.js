import { fileURLToPath } from 'node:url';

import { LANGUAGES } from '@naveta/rules';

import { VIEWPORTS, test } from '../support/index.js';
import { measureScrollOverflow, scaleText } from '../support/layout.js';
import { listScreenStates, setAppearance } from '../support/screenStates.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output', import.meta.url));
const MAX_HEIGHT = 1800;
// Large text comes last because it cannot be undone.
const VARIANTS = [
  { name: 'light-390', theme: 'light', viewport: VIEWPORTS.regular },
  { name: 'dark-390', theme: 'dark', viewport: VIEWPORTS.regular, isFullLength: true },
  { name: 'dark-320', theme: 'dark', viewport: VIEWPORTS.small },
  { name: 'light-320', theme: 'light', viewport: VIEWPORTS.small, isFullLength: true },
  {
    name: 'large-text-320',
    theme: 'light',
    viewport: VIEWPORTS.small,
    isFullLength: true,
    fontScale: 2,
  },
];

async function captureVariant(page, { theme, viewport, isFullLength, fontScale }, filePath) {
  await setAppearance(page, { theme, viewport });
  if (fontScale) await scaleText(page, fontScale);
  const extraHeight = isFullLength ? await measureScrollOverflow(page) : 0;
  if (extraHeight > 0) {
    const height = Math.min(viewport.height + extraHeight, MAX_HEIGHT);
    await setAppearance(page, { theme, viewport: { ...viewport, height } });
  }
  return page.screenshot({ path: filePath });
}

async function writeContactSheet(browser, images, filePath) {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const style = 'display: flex; align-items: start; gap: 12px; margin: 0; background: gray';
  await page.setContent(`<body style="${style}">${imageTags.join('')}</body>`);
  await page.screenshot({ path: filePath, fullPage: true });
  await page.close();
}

for (const language of LANGUAGES) {
  const states = await listScreenStates();
  test.describe(() => {
    test.use({ language, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) });

    for (const { name, openState } of states) {
      const title = `${name}.${language}`;
      test(title, async ({ browser, server, openApp, t }) => {
        const page = await openState({ server, openApp, t, language });
        const images = [];
        for (const variant of VARIANTS) {
          const filePath = `${OUTPUT_DIRECTORY}/screenshots/${title}.${variant.name}.png`;
          images.push(await captureVariant(page, variant, filePath));
        }
        await writeContactSheet(browser, images, `${OUTPUT_DIRECTORY}/sheets/${title}.png`);
      });
    }
  });
}
