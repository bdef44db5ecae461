import { z } from 'zod';
import { checkCoordinates, degrees, listOf } from './centre-fields';
import { blankable, errorText, line } from './fields';

/** How to find a room that classes name. `pin` is for one that the main entrance does not lead to. */
export const room = z.object({
  name: z.string(),
  note: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});
export type Room = z.infer<typeof room>;

const comparable = (name: string): string =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();

/** Case, fadas and spaces make no difference. */
export function findRoom<Named extends { name: string }>(
  rooms: Named[],
  name: string,
): Named | undefined {
  return rooms.find((each) => comparable(each.name) === comparable(name));
}

const pinInput = z
  .object({ lat: degrees(90), lng: degrees(180) }, errorText('Must be a latitude and a longitude'))
  .superRefine(checkCoordinates);

const roomInput = z
  .object(
    { name: line(120), note: blankable(line(200)), pin: pinInput.nullish() },
    errorText('Must be a room'),
  )
  .refine(({ note, pin }) => note || pin, {
    path: ['note'],
    error: 'Write a note, or give the room a pin',
  })
  .transform(({ name, note, pin }): Room => ({ name, note: note ?? '', pin: pin ?? null }));

export const roomsInput = listOf(roomInput, 100).superRefine((rooms, context) => {
  for (const [index, each] of rooms.entries()) {
    if (findRoom(rooms, each.name) === each) continue;
    context.addIssue({
      code: 'custom',
      path: [index, 'name'],
      message: 'This room is listed twice',
    });
  }
});
