import { expect, test } from 'vitest';
import { addressLine, dialLink, mailLink } from './contact';

test.each([
  ['+35315550100', 'tel:+35315550100'],
  ['+35315550100;ext=12', 'tel:+35315550100'],
  ['+3531800123456', 'tel:1800123456'],
  ['+35318001234', 'tel:+35318001234'],
])('%s is dialled as %s', (phone, link) => {
  expect(dialLink(phone)).toBe(link);
});

test('an address or a subject cannot add to a mail link', () => {
  expect(mailLink('r&d+pool?cc=x@example.com', 'Snámh & gym: 50% #1?')).toBe(
    'mailto:r%26d%2Bpool%3Fcc%3Dx@example.com?subject=Sn%C3%A1mh%20%26%20gym%3A%2050%25%20%231%3F',
  );
});

test('an address is copied as one line, with its Eircode', () => {
  const address = 'Sports Centre,\n\n College Road\nDublin 9';
  expect(addressLine({ address, eircode: 'A65F4E2' })).toBe(
    'Sports Centre, College Road, Dublin 9, A65 F4E2',
  );
});
