import { DURATION, START } from '@/components/timetable/scheduling';
import type { Field } from '@/forms/fields';

export const SWIM_FIELDS: Field[] = [
  START,
  DURATION,
  { name: 'poolArea', kind: 'text', label: 'Pool or lanes', width: 'half' },
  { name: 'note', kind: 'text', label: 'Note', hint: 'Optional. Members see it on the timetable' },
];
