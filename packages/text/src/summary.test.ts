import { expect, test } from 'vitest';
import { summaryOf } from './summary';

test.each([
  [' Short.\n\nTwo  paragraphs. ', 'Short. Two paragraphs.'],
  [`${'a'.repeat(130)}, overflowing words`, `${'a'.repeat(130)}…`],
  [`a${'🏊'.repeat(200)}`, `a${'🏊'.repeat(139)}…`],
])('summary %#', (text, summary) => {
  expect(summaryOf(text)).toBe(summary);
});
