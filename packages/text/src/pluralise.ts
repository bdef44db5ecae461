/** "1 class", "1,200 classes" */
export function pluralise(count: number, noun: string): string {
  const ending = noun.endsWith('s') ? 'es' : 's';
  return `${count.toLocaleString('en-IE')} ${noun}${count === 1 ? '' : ending}`;
}
