import { describe, expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

describe('room overlaps', () => {
  const overlapping = async (staff, path, query) => {
    const { body } = await staff.get(`${path}?${new URLSearchParams(query)}`);
    return body.classes.map(({ startsAt }) => startsAt);
  };

  test('a new class overlaps one in its room, but not one that ends as it starts', async () => {
    const { staff, addClass } = await openCentre();
    await addClass({ startsAt: '2027-01-12T18:00:00Z', room: 'Halla Mór' });
    const cancelled = await addClass({ startsAt: '2027-01-12T18:30:00Z', room: 'Halla Mór' });
    await staff.patch(`/admin/classes/${cancelled.id}`, { status: 'cancelled' });
    const at = (time, room) =>
      overlapping(staff, '/admin/overlaps', {
        room,
        startsAt: `2027-01-12T${time}:00Z`,
        durationMin: 30,
      });

    expect(await at('18:44', ' halla  MOR')).toEqual(['2027-01-12T18:00:00.000Z']);
    expect(await at('18:45', 'Halla Mór')).toEqual([]);
    expect(await at('17:30', 'Halla Mór')).toEqual([]);
    expect(await at('18:00', 'Studio 2')).toEqual([]);
  });

  test('a series is checked in every week, at its wall-clock time', async () => {
    const { staff, addClass } = await openCentre();
    await addClass({ startsAt: '2027-03-23T18:00:00Z', repeatWeeklyUntil: '2027-06-01' });
    const query = new URLSearchParams({
      room: 'Studio 1',
      startsAt: '2027-01-12T18:00:00Z',
      durationMin: '30',
      repeatWeeklyUntil: '2027-05-04',
    });
    const { body } = await staff.get(`/admin/overlaps?${query}`);
    expect(body.total).toBe(7);
    expect(body.classes).toHaveLength(5);
    expect(body.classes[1]).toMatchObject({ name: 'Spin', startsAt: '2027-03-30T17:00:00.000Z' });
  });

  test('an edit is checked over its scope, and never against itself', async () => {
    const { staff, addClass } = await openCentre();
    const first = await addClass({
      startsAt: '2027-01-12T18:00:00Z',
      repeatWeeklyUntil: '2027-01-26',
    });
    await addClass({ startsAt: '2027-01-26T19:00:00Z' });
    const after = (query) => overlapping(staff, `/admin/classes/${first.id}/overlaps`, query);

    expect(await after({ startsAt: '2027-01-12T18:30:00Z' })).toEqual([]);
    expect(await after({ startsAt: '2027-01-12T18:30:00Z', scope: 'following' })).toEqual([
      '2027-01-26T19:00:00.000Z',
    ]);
    expect(await after({ durationMin: 61, scope: 'following' })).toHaveLength(1);
    expect(await after({ durationMin: 61, room: 'Pool', scope: 'following' })).toEqual([]);
  });
});
