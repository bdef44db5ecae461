import { describe, expect, test } from 'vitest';
import { palettes } from './tokens';

function luminance(hex: string) {
  const [r = 0, g = 0, b = 0] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one: string, other: string) {
  const levels = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const tones = [palette.neutral, palette.accent, palette.good, palette.caution, palette.bad];
  const backgrounds = [palette.page, palette.card, palette.well];
  const textColours = [palette.text, palette.secondary, ...tones.map(({ text }) => text)];

  test.each([
    ...textColours.flatMap((colour) => backgrounds.map((background) => [colour, background])),
    ...tones.map(({ text, tint }) => [text, tint]),
    [palette.secondary, palette.neutral.tint],
    [palette.onFill, palette.accentFill],
    [palette.onFill, palette.dangerFill],
    [palette.onBar, palette.bar],
    [palette.accentDisplay, palette.page],
  ])('text in %s meets WCAG AA on %s', (colour, background) => {
    expect(contrast(colour, background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(backgrounds)('the edge of a field stands out on %s', (background) => {
    expect(contrast(palette.outline, background)).toBeGreaterThanOrEqual(3);
  });
});
