import { DURATION, START } from '@/components/timetable/scheduling';
import type { Field } from '@/forms/fields';

export const CLASS_FIELDS: Field[] = [
  { name: 'instructorName', kind: 'text', label: 'Instructor', width: 'half' },
  { name: 'room', kind: 'text', label: 'Room', width: 'half' },
  START,
  DURATION,
  { name: 'capacity', kind: 'integer', label: 'Capacity', width: 'half' },
];
