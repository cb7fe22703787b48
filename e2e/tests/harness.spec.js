import { findChromium } from '../support/chromium.js';
import { expect, test } from '../support/index.js';
import { findOverflowingText } from '../support/layout.js';

test('a missing Chromium gets one sentence that names CHROMIUM_PATH', () => {
  expect(() => findChromium({ CHROMIUM_PATH: test.info().outputPath('missing') })).toThrow(
    /^Chromium was not found: .* CHROMIUM_PATH .*\.$/,
  );
});

test('the overflow check finds clipped text and no other', async ({ page }) => {
  await page.setContent(`
    <div style="width: 60px; overflow: hidden">Fits</div>
    <div style="width: 60px; overflow: hidden">Responsabilitate</div>`);
  expect(await findOverflowingText(page)).toEqual(['Responsabilitate']);
});
