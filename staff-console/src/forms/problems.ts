import type { Problems } from './draft';
import type { Field } from './fields';

type Placed = [input: string, problem: string];

function place(fields: Field[], [name = '', part, ...rest]: string[], problem: string): Placed[] {
  const field = fields.find((each) => each.name === name || each.answersFor?.includes(name));
  if (!field) return [];
  if (field.kind === 'moment') {
    const inputs = part ? [part] : problem === 'Required' ? ['date', 'time'] : ['date'];
    return inputs.map((input) => [`${name}.${input}`, problem]);
  }
  if (field.kind === 'lines' && part) return [[name, `Entry ${Number(part) + 1}: ${problem}`]];
  if (field.kind !== 'rows') return [[field.name, problem]];
  const inRow = place(field.fields, rest, problem);
  if (inRow.length === 0) return [[`${name}.root`, problem]];
  return inRow.map(([input, words]) => [`${name}.${part}.${input}`, words]);
}

/** Moves each problem from its path in the request to the input that staff can mend it in. */
export function besideFields(fields: Field[], problems: Problems): Placed[] {
  return Object.entries(problems).flatMap(([path, problem]) =>
    place(fields, path.split('.'), problem),
  );
}
