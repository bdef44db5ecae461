import { CATEGORY_NAMES, type Category } from '@fitness/contract';
import type { Tone } from '@fitness/ui';
import type { Motif } from '@/components/shell/Hero';

export const CATEGORIES: Record<Category, { label: string; tone: Tone; motif: Motif }> = {
  cardio: { label: CATEGORY_NAMES.cardio, tone: 'accent', motif: 'pulse' },
  strength: { label: CATEGORY_NAMES.strength, tone: 'neutral', motif: 'plates' },
  'mind-body': { label: CATEGORY_NAMES['mind-body'], tone: 'caution', motif: 'rings' },
  aquatic: { label: CATEGORY_NAMES.aquatic, tone: 'good', motif: 'waves' },
  other: { label: CATEGORY_NAMES.other, tone: 'neutral', motif: 'track' },
};
