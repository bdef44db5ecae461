import type { Centre } from '@fitness/contract';

/** The map in words, for someone who cannot see it. */
export function describeMap({ name, gettingHere }: Centre): string {
  const entrance = gettingHere.filter(({ mode }) => mode === 'entrance').map(({ text }) => text);
  return [`Map of the area around ${name}. A pin marks the main entrance.`, ...entrance].join(' ');
}
