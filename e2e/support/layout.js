import { waitForStableScreen } from './screenStates.js';

/**
 * Enlarges the text on screen as a phone's text size setting does, within each element's
 * `allowFontScaling` and `maxFontSizeMultiplier`. react-native-web drops those props, so they are
 * read from React's tree.
 */
export async function scaleText(page, fontScale) {
  await page.evaluate((scale) => {
    globalThis.navetaFontScale = scale;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await waitForStableScreen(page);

  await page.evaluate((scale) => {
    function findInheritedProp(element, propName) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = element[fiberKey];
      while (fiber && fiber.memoizedProps?.[propName] === undefined) fiber = fiber.return;
      return fiber?.memoizedProps[propName];
    }

    const changes = [...document.querySelectorAll('body [dir], input, textarea')]
      .filter((element) => findInheritedProp(element, 'allowFontScaling') !== false)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const factor = Math.min(
          scale,
          findInheritedProp(element, 'maxFontSizeMultiplier') || scale,
        );
        return { element, fontSize, lineHeight, factor };
      });
    for (const { element, fontSize, lineHeight, factor } of changes) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal')
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
  await waitForStableScreen(page);
}

/**
 * Returns each text that crosses a side of the screen or of a box that clips it. Text in a
 * horizontal scroll view, on the map, or cut with an ellipsis by `numberOfLines` is left out.
 */
export function findOverflowingText(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;

    function isOverflowing(textNode) {
      const range = document.createRange();
      range.selectNodeContents(textNode);
      const textBox = range.getBoundingClientRect();
      for (let element = textNode.parentElement; element; element = element.parentElement) {
        const { overflowX, textOverflow } = getComputedStyle(element);
        if (['auto', 'scroll'].includes(overflowX) || textOverflow === 'ellipsis') return false;
        const box = element.getBoundingClientRect();
        const overflowPx = Math.max(box.left - textBox.left, textBox.right - box.right);
        if (overflowX !== 'visible' && overflowPx > TOLERANCE_PX) return true;
      }
      return false;
    }

    return [...document.querySelectorAll('body *')]
      .filter((element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
      )
      .filter((element) => !element.closest('.leaflet-container'))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim() && isOverflowing(node))
      .map((node) => node.data);
  });
}

/** Returns each word that is split between two lines. An e-mail address may split anywhere. */
export function findSplitWords(page) {
  return page.evaluate(() => {
    function isSplit(textNode, { 0: word, index }) {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
    }

    return [...document.querySelectorAll('#root *, [role="dialog"] *')]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && !node.data.includes('@'))
      .flatMap((node) =>
        [...node.data.matchAll(/\p{L}+/gu)].filter((match) => isSplit(node, match)),
      )
      .map(([word]) => word);
  });
}

/** Returns how much taller the viewport must be for no scroll view to hide any content. */
export function measureScrollOverflow(page) {
  return page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}
