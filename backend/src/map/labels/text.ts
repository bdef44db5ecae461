import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { colours, element, stroke } from '../draw/svg';
import { namesOf } from '../osm/kinds';
import type { Tags } from '../osm/parse';

const { resolve } = createRequire(import.meta.url);

function loadFont(font: string, weight: number, slant: string) {
  const file = readFileSync(
    resolve(`@expo-google-fonts/plus-jakarta-sans/${font}/PlusJakartaSans_${font}.ttf`),
  );
  return { file, metrics: create(file) as Font, weight, slant };
}

const FONTS = {
  plain: loadFont('600SemiBold', 600, 'normal'),
  italic: loadFont('600SemiBold_Italic', 600, 'italic'),
  bold: loadFont('800ExtraBold', 800, 'normal'),
};

export const FONT_FILES = Object.values(FONTS).map(({ file }) => file);

export interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  colour: string;
}

export const TEXT_STYLES = {
  centre: { font: 'bold', size: 11, colour: colours.centreText },
  place: { font: 'plain', size: 9, colour: colours.text },
  street: { font: 'plain', size: 9, colour: colours.streetText },
  green: { font: 'italic', size: 9, colour: colours.greenText },
  water: { font: 'italic', size: 9, colour: colours.waterText },
} satisfies Record<string, TextStyle>;

/** How far a baseline lies below the middle of its line, as a share of the size. */
export const BASELINE_DROP = 0.35;

/** The typeface's own space closes up at this size. */
const WORD_SPACING = 0.09;

export function textWidth(text: string, { font, size }: TextStyle): number {
  const { metrics } = FONTS[font];
  const spaces = text.split(' ').length - 1;
  return (metrics.layout(text).advanceWidth / metrics.unitsPerEm + spaces * WORD_SPACING) * size;
}

function hasGlyph(letter: string): boolean {
  return FONTS.plain.metrics.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0);
}

/** The name on the sign, or the English one where the typeface lacks its letters. */
export function nameOf(tags: Tags): string | undefined {
  return namesOf(tags).find((name) => [...name].every(hasGlyph));
}

/** A name without the characters that the typeface lacks, such as emoji. */
export function drawable(name: string): string {
  return [...name.normalize()].filter(hasGlyph).join('').replace(/\s+/g, ' ').trim();
}

/** Sets `<text>` elements over a halo that keeps them legible on any ground. */
export function textGroup({ font, size, colour }: TextStyle, texts: string[]): string {
  const { weight, slant } = FONTS[font];
  return element(
    'g',
    {
      'font-family': 'Plus Jakarta Sans',
      'font-size': size,
      'font-weight': weight,
      'font-style': slant,
      'word-spacing': WORD_SPACING * size,
      'text-anchor': 'middle',
    },
    element('g', { ...stroke(colours.halo, 2), 'stroke-opacity': 0.85 }, ...texts),
    element('g', { fill: colour }, ...texts),
  );
}
