import { CHILD_COLOURS } from '@bank/domain/family/childColours';
import fc from 'fast-check';
import { getContrastRatio } from '../../src/ui/theme/colour';
import { createChildPalette, darkPalette, lightPalette } from '../../src/ui/theme/palette';

const TEXT_TOKENS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'moneyIn',
  'moneyOut',
  'interest',
  'error',
];
const NOTICE_FILL_TOKENS = [
  'surfaceVariant',
  'moneyInContainer',
  'interestContainer',
  'errorContainer',
];

const listPairs = (texts, fills) => texts.flatMap((text) => fills.map((fill) => [text, fill]));

const TOKEN_PAIRS = [
  ...listPairs(TEXT_TOKENS, ['background', 'surface', 'primaryContainer']),
  ...listPairs(['onSurface', 'onSurfaceVariant', 'primary'], NOTICE_FILL_TOKENS),
  ['onPrimary', 'primary'],
  ['moneyIn', 'moneyInContainer'],
  ['interest', 'interestContainer'],
  ['error', 'errorContainer'],
];

function listUnreadablePairs(palette) {
  return TOKEN_PAIRS.filter(([text, fill]) => getContrastRatio(palette[text], palette[fill]) < 4.5);
}

test.each([
  ['#000000', '#ffffff', 21],
  ['#767676', '#ffffff', 4.54],
  ['#ffffff', '#0000ff', 8.59],
])('the contrast ratio of %s and %s is %d', (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected, 2);
});

describe.each([
  ['light', false, lightPalette],
  ['dark', true, darkPalette],
])('in the %s scheme, text has a contrast of at least 4.5', (_scheme, isDark, palette) => {
  test('in the base palette', () => {
    expect(listUnreadablePairs(palette)).toEqual([]);
  });

  test.each(CHILD_COLOURS)('for the $name swatch', ({ hex }) => {
    expect(listUnreadablePairs(createChildPalette(hex, isDark))).toEqual([]);
  });

  test('for any #rrggbb', () => {
    const colours = fc
      .integer({ min: 0, max: 0xffffff })
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(colours, (colour) => {
        expect(listUnreadablePairs(createChildPalette(colour, isDark))).toEqual([]);
      }),
      { seed: 1, numRuns: 300, examples: [['#000000'], ['#ffffff']] },
    );
  });
});
