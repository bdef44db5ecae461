import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { mapColours as colours } from '@fitness/ui/map-colours';
import { create, type Font } from 'fontkit';
import { element, stroke } from '../draw/svg';
import type { Tags } from '../osm/parse';

const { resolve } = createRequire(import.meta.url);

function loadCut(cut: string, weight: number, slant: string) {
  const file = readFileSync(
    resolve(`@expo-google-fonts/plus-jakarta-sans/${cut}/PlusJakartaSans_${cut}.ttf`),
  );
  return { file, font: create(file) as Font, weight, slant };
}

const CUTS = {
  plain: loadCut('600SemiBold', 600, 'normal'),
  italic: loadCut('600SemiBold_Italic', 600, 'italic'),
  bold: loadCut('800ExtraBold', 800, 'normal'),
};

export const FONT_FILES = Object.values(CUTS).map(({ file }) => file);

export interface Lettering {
  cut: keyof typeof CUTS;
  size: number;
  colour: string;
}

export const LETTERING = {
  centre: { cut: 'bold', size: 11, colour: colours.centreText },
  place: { cut: 'plain', size: 9, colour: colours.text },
  street: { cut: 'plain', size: 9, colour: colours.streetText },
  green: { cut: 'italic', size: 9, colour: colours.greenText },
  water: { cut: 'italic', size: 9, colour: colours.waterText },
} satisfies Record<string, Lettering>;

/** How far a baseline lies below the middle of its line, as a share of the size. */
export const BASELINE_DROP = 0.35;

/** The typeface's own space closes up at this size. */
const WORD_SPACING = 0.09;

export function widthOf(text: string, { cut, size }: Lettering): number {
  const { font } = CUTS[cut];
  const spaces = text.split(' ').length - 1;
  return (font.layout(text).advanceWidth / font.unitsPerEm + spaces * WORD_SPACING) * size;
}

/** The name on the sign, or the English one where the typeface lacks its letters. */
export function nameOf(tags: Tags): string | undefined {
  return [tags.name, tags['name:en']]
    .map((name) => name?.normalize().replace(/\s+/g, ' ').trim())
    .find(
      (name) =>
        name &&
        [...name].every((letter) =>
          CUTS.plain.font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0),
        ),
    );
}

/** Sets `<text>` elements over a halo that keeps them legible on any ground. */
export function lettered({ cut, size, colour }: Lettering, texts: string[]): string {
  const { weight, slant } = CUTS[cut];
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
