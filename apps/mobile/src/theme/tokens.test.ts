import { expect, test } from '@jest/globals';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './tokens.ts';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    ['text', 'textSecondary', 'accent', 'highlight', 'danger'].map((foreground) => ({
      foreground,
      background,
    })),
  ),
  { foreground: 'text', background: 'surfaceSelected' },
  { foreground: 'accent', background: 'surfaceSelected' },
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text has a contrast of at least 4.5:1 in the %s theme', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
