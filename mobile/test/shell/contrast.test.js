import { processColor } from 'react-native';
import { darkPalette, lightPalette } from '../../styles/palettes';

// A pair is a foreground colour followed by its background's layers, top layer first.
const TEXT_PAIRS = [
  ...['page', 'card', 'fill'].flatMap((surface) =>
    ['text', 'textSecondary', 'primary', 'danger'].map((color) => [color, surface]),
  ),
  ...['headerStart', 'headerEnd'].flatMap((gradientEnd) => [
    ['onHeader', gradientEnd],
    ['onHeaderSecondary', gradientEnd],
    ['onHeaderSecondary', 'headerTile', gradientEnd],
  ]),
  ['textSecondary', 'skeleton'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onAccent', 'accent'],
  ['onHeaderButton', 'headerButton'],
  ['onToast', 'toast'],
  // The worst case for the translucent tab bar is text-coloured content behind it.
  ['primary', 'tabBar', 'text'],
  ['textSecondary', 'tabBar', 'text'],
];

const GRAPHIC_PAIRS = [
  ['inputBorder', 'card'],
  ['inputBorder', 'page'],
  ['brand', 'card'],
  ['onHeader', 'headerControl', 'headerStart'],
];

/** Flattens `layers`, top layer first, into `[red, green, blue]` from 0 to 1. */
function flattenLayers(layers) {
  return layers.reduceRight(
    (below, layer) => {
      const [alpha, ...channels] = [24, 16, 8, 0].map(
        (shift) => ((processColor(layer) >>> shift) & 255) / 255,
      );
      return channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

/** The relative luminance of WCAG 2. */
function calculateLuminance(layers) {
  const [red, green, blue] = flattenLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast([foreground, ...backgroundLayers]) {
  const luminances = [calculateLuminance([foreground]), calculateLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the formula gives the known contrast of #767676 on white', () => {
  expect(calculateContrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, { colors, tones }) => {
  const listPairsBelow = (pairs, minimum) =>
    pairs.filter((pair) => !(calculateContrast(pair.map((key) => colors[key])) >= minimum));

  test('defines every colour', () => {
    expect(Object.keys(colors)).toEqual(
      Object.keys({ ...lightPalette.colors, ...darkPalette.colors }),
    );
  });

  test('gives text a contrast of 4.5:1', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives icons and input borders a contrast of 3:1', () => {
    expect(listPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });

  test.each(Object.keys(tones))('gives text of the %s tone a contrast of 4.5:1', (tone) => {
    const { foreground, background } = tones[tone];
    const contrasts = [background, colors.card, colors.page].map((surface) =>
      calculateContrast([foreground, surface]),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
