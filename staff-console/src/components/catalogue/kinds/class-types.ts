import { addClassType, CATEGORY_NAMES, editClassType, listClassTypes } from '@fitness/contract';
import { summaryOf } from '@fitness/rules';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { choicesOf } from '@/forms/fields';
import { joined } from '@/lib/words';
import type { Catalogue } from '../catalogue';
import { IMAGE } from './image';

export const classTypes: Catalogue<typeof listClassTypes> = {
  path: '/class-types',
  title: 'Class types',
  noun: 'class type',
  icon: Dumbbell,
  about:
    'A type gives its classes their name and description. Withdrawing one leaves its classes as they are.',
  fields: [
    { name: 'name', kind: 'line', label: 'Name', width: 'half' },
    {
      name: 'category',
      kind: 'choice',
      label: 'Category',
      width: 'half',
      options: choicesOf(CATEGORY_NAMES),
    },
    { name: 'description', kind: 'prose', label: 'Description' },
    IMAGE,
  ],
  blank: { category: 'cardio' },
  list: listClassTypes,
  entriesOf: (answer) =>
    answer.classTypes.map((record) => ({
      record,
      name: record.name,
      detail: joined(CATEGORY_NAMES[record.category], summaryOf(record.description)),
    })),
  add: addClassType,
  edit: editClassType,
};
