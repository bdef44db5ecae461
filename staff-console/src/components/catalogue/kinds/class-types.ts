import { addClassType, CATEGORY_NAMES, editClassType, listClassTypes } from '@fitness/contract';
import { summaryOf } from '@fitness/text';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { toOptions } from '@/forms/fields';
import { joinDetails } from '@/lib/format';
import { type Catalogue, IMAGE_FIELD } from '../catalogue';

export const classTypes: Catalogue<typeof listClassTypes> = {
  path: '/class-types',
  title: 'Class types',
  noun: 'class type',
  icon: Dumbbell,
  about:
    'A type gives its classes their name and description. Withdrawing one leaves its classes as they are.',
  fields: [
    { name: 'name', kind: 'text', label: 'Name', width: 'half' },
    {
      name: 'category',
      kind: 'select',
      label: 'Category',
      width: 'half',
      options: toOptions(CATEGORY_NAMES),
    },
    { name: 'description', kind: 'multiline', label: 'Description' },
    IMAGE_FIELD,
  ],
  blank: { category: 'cardio' },
  list: listClassTypes,
  toEntries: (data) =>
    data.classTypes.map((record) => ({
      record,
      name: record.name,
      detail: joinDetails(CATEGORY_NAMES[record.category], summaryOf(record.description)),
    })),
  add: addClassType,
  edit: editClassType,
};
