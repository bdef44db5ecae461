import { DURATION, START } from '@/components/timetable/scheduling';
import type { Field } from '@/forms/fields';

export const SWIM_FIELDS: Field[] = [
  START,
  DURATION,
  { name: 'poolArea', kind: 'line', label: 'Pool or lanes', width: 'half' },
  { name: 'note', kind: 'line', label: 'Note', hint: 'Optional. Members see it on the timetable' },
];
