import { DURATION, START } from '@/components/timetable/scheduling';
import type { Field } from '@/forms/fields';

export const CLASS_FIELDS: Field[] = [
  { name: 'instructorName', kind: 'line', label: 'Instructor', width: 'half' },
  { name: 'room', kind: 'line', label: 'Room', width: 'half' },
  START,
  DURATION,
  { name: 'capacity', kind: 'whole', label: 'Capacity', width: 'half' },
];
