import type { TitleProps } from '@fitness/ui';

/** The centre's name as a title, with its last word in the accent. */
export function centreTitle(name = 'The centre'): TitleProps {
  const lastSpace = name.lastIndexOf(' ');
  if (lastSpace < 0) return { title: name };
  return { title: name.slice(0, lastSpace), accent: name.slice(lastSpace + 1) };
}
