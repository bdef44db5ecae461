import { z } from 'zod';
import { endpoint } from './endpoint';
import { blankable, errorText, httpsUrl, line, multiline, oneOf, version } from './fields';

export const category = oneOf(['cardio', 'strength', 'mind-body', 'aquatic', 'other']);
export type Category = z.infer<typeof category>;

export const CATEGORY_NAMES: Record<Category, string> = {
  cardio: 'Cardio',
  strength: 'Strength',
  'mind-body': 'Mind and body',
  aquatic: 'Aquatic',
  other: 'Other',
};

export const classType = z.object({
  id: z.string(),
  name: z.string(),
  category,
  description: z.string(),
  imageUrl: z.string().nullable(),
  /** False once withdrawn: its classes stand, and no new one can be scheduled. */
  active: z.boolean(),
  version,
});
export type ClassType = z.infer<typeof classType>;

const classTypeInput = z.object({
  name: line(120),
  category,
  description: multiline(5000),
  imageUrl: blankable(httpsUrl),
  active: z.boolean(errorText('Must be true or false')).optional(),
});

export const listClassTypes = endpoint({
  method: 'GET',
  path: '/admin/class-types',
  summary: 'Every class type, by name',
  access: 'staff',
  response: z.object({ classTypes: z.array(classType) }),
});

export const addClassType = endpoint({
  method: 'POST',
  path: '/admin/class-types',
  summary: 'Add a class type',
  access: 'staff',
  body: classTypeInput,
  response: z.object({ classType }),
});

export const editClassType = endpoint({
  method: 'PATCH',
  path: '/admin/class-types/:id',
  summary: 'Edit or withdraw a class type',
  access: 'staff',
  body: classTypeInput.partial(),
  response: z.object({ classType }),
});
