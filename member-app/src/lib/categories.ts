import type { Category } from '@fitness/contract';
import type { Tone } from '@fitness/look';
import type { Motif } from '@/components/shell/Hero';

export const CATEGORIES: Record<Category, { label: string; tone: Tone; motif: Motif }> = {
  cardio: { label: 'Cardio', tone: 'accent', motif: 'pulse' },
  strength: { label: 'Strength', tone: 'neutral', motif: 'plates' },
  'mind-body': { label: 'Mind and body', tone: 'caution', motif: 'rings' },
  aquatic: { label: 'Aquatic', tone: 'good', motif: 'waves' },
  other: { label: 'Other', tone: 'neutral', motif: 'track' },
};
