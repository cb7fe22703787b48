import axe from 'axe-core';

import { VIEWPORTS, expect, test } from '../support/index.js';
import { findOverflowingText, findSplitWords, scaleText } from '../support/layout.js';
import { listScreenStates, setAppearance } from '../support/screenStates.js';

async function findSeriousViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

// Romanian has the longer labels.
test.use({ language: 'ro' });

for (const { name, openState } of await listScreenStates()) {
  test(`${name} is accessible on a small phone`, async ({ server, openApp, t, language }) => {
    const page = await openState({ server, openApp, t, language });
    await page.evaluate(axe.source);

    for (const theme of ['light', 'dark']) {
      await setAppearance(page, { theme, viewport: VIEWPORTS.small });
      expect.soft(await findSeriousViolations(page), `axe-core, ${theme} theme`).toEqual([]);
    }
    expect.soft(await findOverflowingText(page), 'overflow at 100% text').toEqual([]);
    await scaleText(page, 2);
    expect.soft(await findOverflowingText(page), 'overflow at 200% text').toEqual([]);
    expect.soft(await findSplitWords(page), 'split words at 200% text').toEqual([]);
  });
}
