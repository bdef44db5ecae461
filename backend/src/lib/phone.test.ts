import { describe, expect, test } from 'vitest';
import { displayPhone, readPhone } from './phone';

describe.each([
  ['01 555 0100', '+35315550100', '01 555 0100'],
  ['+353 (0)1 555 0100', '+35315550100', '01 555 0100'],
  ['00353 1 555 0100', '+35315550100', '01 555 0100'],
  ['353 1 555 0100', '+35315550100', '01 555 0100'],
  ['(01) 555–0100', '+35315550100', '01 555 0100'],
  ['Tel: 01.555.0100', '+35315550100', '01 555 0100'],
  ['\u202a+353\u00a01\u00a0555\u00a00100\u202c', '+35315550100', '01 555 0100'],
  ['01 555 0100 x12', '+35315550100;ext=12', '01 555 0100 ext. 12'],
  ['01 555 0100, Ext: 012', '+35315550100;ext=012', '01 555 0100 ext. 012'],
  ['01 555 0100 (extension 12)', '+35315550100;ext=12', '01 555 0100 ext. 12'],
  ['+353 (0)21 490 4751', '+353214904751', '021 490 4751'],
  ['0871234567', '+353871234567', '087 123 4567'],
  ['1800 123 456', '+3531800123456', '1800 123 456'],
  ['0818 123 456', '+353818123456', '0818 123 456'],
  ['020 910 0100', '+353209100100', '020 910 0100'],
  ['048 9024 5133', '+442890245133', '+44 28 9024 5133'],
  ['+44 (0)20 7946 0958', '+442079460958', '+44 20 7946 0958'],
  ['001 213 373 4253', '+12133734253', '+1 213 373 4253'],
])('%s', (typed, phone, shown) => {
  test(`is stored as ${phone} and shown as ${shown}`, () => {
    expect(readPhone(typed)).toEqual({ phone });
    expect(displayPhone(phone)).toBe(shown);
  });

  test('reads the same from its stored and shown forms', () => {
    expect([readPhone(phone), readPhone(shown)]).toEqual([{ phone }, { phone }]);
  });
});

test.each([
  ['01 555 0100/1', 'one number only'],
  ['01 555 0100 / 0101', 'one number only'],
  ['01 555 0100 or 01 555 0101', 'one number only'],
  ['01 555 0100, 12', 'one number only'],
  ['555 0100', 'area code'],
  ['234 5678', 'area code'],
  ['353 1234', 'area code'],
  ['112', 'area code'],
  ['01 555 0100-1', 'Check its digits'],
  ['01 555 010', 'Check its digits'],
  ['01 555 0100 01 555 0101', 'Check its digits'],
  ['07911 123456', 'outside Ireland'],
  ['1890 123 456', 'no longer work'],
  ['ask at the desk', 'Must be a phone number'],
  ['01 555 0100 ext', 'Must be a phone number'],
])('%s is refused, saying why', (typed, why) => {
  expect(readPhone(typed)).toEqual({ problem: expect.stringContaining(why) });
});
