import type { Field } from '@/forms/fields';

export const IMAGE: Field = {
  name: 'imageUrl',
  kind: 'line',
  label: 'Picture address',
  hint: 'Optional. It starts with https://',
};
