/** Pieces small enough for one statement's bound parameters. */
export function chunks<T>(items: readonly T[], size: number = 1000): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
