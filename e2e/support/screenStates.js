import { readdir } from 'node:fs/promises';
import path from 'node:path';

const SCREENS_DIRECTORY = new URL('../screens/', import.meta.url);
const QUIET_PERIOD_MS = 400;
const STABILITY_TIMEOUT_MS = 4000;

/**
 * Lists the states that the files of screens/ export as `screens`. Each is `{ name, openState }`,
 * where `openState({ server, openApp, t, language })` resolves to a page that shows the state.
 */
export async function listScreenStates() {
  const states = [];
  for (const fileName of await readdir(SCREENS_DIRECTORY)) {
    const { screens } = await import(new URL(fileName, SCREENS_DIRECTORY));
    for (const [stateName, openState] of Object.entries(screens)) {
      states.push({ name: `${path.parse(fileName).name}/${stateName}`, openState });
    }
  }
  return states;
}

/** Waits until the document stops changing. A screen that animates forever ends at the timeout. */
export async function waitForStableScreen(page) {
  await page.locator('#root > *').first().waitFor();
  await page.evaluate(
    ([quietPeriodMs, timeoutMs]) =>
      new Promise((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        }).observe(document, { attributes: true, childList: true, subtree: true });
        setTimeout(resolve, timeoutMs);
      }),
    [QUIET_PERIOD_MS, STABILITY_TIMEOUT_MS],
  );
}

export async function setAppearance(page, { theme, viewport }) {
  await page.emulateMedia({ colorScheme: theme });
  await page.setViewportSize(viewport);
  await waitForStableScreen(page);
}
