import { BRISTOL_TYPES } from '@/domain/bristol';
import { PALETTES } from './tokens';
import { TYPE_COLOURS } from './typeColours';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: [string, string]) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each(BRISTOL_TYPES)('gives the digit %i a contrast of 4.5 on its colour', (type) => {
  const { mark, fill } = TYPE_COLOURS[type];

  expect(contrast(mark, fill)).toBeGreaterThanOrEqual(4.5);
});

describe.each(['light', 'dark'] as const)('in the %s theme', (theme) => {
  it.each([
    ['ink', 'page'],
    ['ink', 'card'],
    ['ink', 'well'],
    ['muted', 'page'],
    ['muted', 'card'],
    ['muted', 'well'],
    ['onInk', 'ink'],
  ] as const)('gives %s text a contrast of 4.5 on %s', (text, ground) => {
    expect(contrast(PALETTES[theme][text], PALETTES[theme][ground])).toBeGreaterThanOrEqual(4.5);
  });
});
