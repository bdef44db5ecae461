import * as contract from '@fitness/contract';
import { expect, test } from '@jest/globals';
import { SAVED_ENDPOINTS } from './saved-endpoints';

test('every read that a screen can show is kept for offline use', () => {
  const unsaved = (Object.values(contract) as contract.Endpoint[]).filter(
    (each) => each.method === 'GET' && each.access !== 'staff' && !SAVED_ENDPOINTS.includes(each),
  );
  expect(unsaved.map(({ path }) => path).sort()).toEqual(['/health', '/live']);
});
