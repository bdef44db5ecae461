import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { openCentre } from '../../test/centre';
import { seedNewsAndOffers } from './news-and-offers';
import { seedSwimTimes } from './swim-times';

test('the sample centre still has offers and swim times months later, and no more news', async () => {
  const { context, clock, visitor } = await openCentre();
  const topUp = async () => {
    await context.writer.run(seedNewsAndOffers);
    await context.writer.run(seedSwimTimes);
    const lists = await Promise.all(['/news', '/offers', '/swim'].map((path) => visitor.get(path)));
    return lists.map(({ body }) => Object.values(body)[0].length);
  };
  expect(await topUp()).toEqual([6, 2, 62]);
  clock.now += 100 * DAY;
  expect(await topUp()).toEqual([6, 2, 62]);
});
