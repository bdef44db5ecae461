import type { ErrorsByPath } from './draft';
import type { Field } from './fields';

type InputError = [input: string, message: string];

function locate(
  fields: Field[],
  [name = '', part, ...rest]: string[],
  message: string,
): InputError[] {
  const field = fields.find((each) => each.name === name || each.errorPaths?.includes(name));
  if (!field) return [];
  if (field.kind === 'dateTime') {
    const inputs = part ? [part] : message === 'Required' ? ['date', 'time'] : ['date'];
    return inputs.map((input) => [`${name}.${input}`, message]);
  }
  if (field.kind === 'lines' && part) return [[name, `Entry ${Number(part) + 1}: ${message}`]];
  if (field.kind !== 'rows') return [[field.name, message]];
  const inRow = locate(field.fields, rest, message);
  if (inRow.length === 0) return [[`${name}.root`, message]];
  return inRow.map(([input, text]) => [`${name}.${part}.${input}`, text]);
}

/** Moves each message from its path in the request to the input that staff can correct. */
export function errorsByInput(fields: Field[], errors: ErrorsByPath): InputError[] {
  return Object.entries(errors).flatMap(([path, message]) =>
    locate(fields, path.split('.'), message),
  );
}
