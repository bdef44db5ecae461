const SUMMARY_LENGTH = 140;

/** The opening of a text on one line, cut at a word, for a list, a push or a shared message. */
export function summaryOf(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  // By code point, so that the cut never halves an emoji.
  const characters = Array.from(line);
  if (characters.length <= SUMMARY_LENGTH) return line;
  const opening = characters.slice(0, SUMMARY_LENGTH).join('');
  return `${opening.replace(/[,.;:]? \S*$/, '')}…`;
}
