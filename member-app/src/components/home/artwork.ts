import type { NewsItem, Offer } from '@fitness/contract';
import { CATEGORIES } from '@/components/classes/categories';
import type { HeroProps } from '@/components/shell/Hero';

const DRAWINGS = Object.values(CATEGORIES);

/** An item with no image gets one of the drawings, and the same one wherever it shows. */
export function artworkOf({ id, imageUrl }: NewsItem | Offer): HeroProps {
  const seed = [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { motif, tone } = DRAWINGS[seed % DRAWINGS.length] ?? CATEGORIES.other;
  return { imageUrl, motif, tone };
}
