import { overlaps } from '@fitness/rules';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../../db/tables';
import { fold } from '../../../lib/fold';

export interface Placed {
  name: string;
  seriesId: string | null;
  instructorName: string;
  room: string;
  startsAt: string;
  durationMin: number;
  capacity: number;
  /** Set for a class that this file adds. */
  row?: number;
}

type Place = Pick<Placed, 'name' | 'room' | 'startsAt'>;

/** Two classes with one name, start and room are the same class. The start leads, to search by. */
export const slotOf = ({ name, room, startsAt }: Place): string =>
  `${startsAt}\n${fold(name)}\n${fold(room)}`;

const dayOf = ({ startsAt }: Place): string => startsAt.slice(0, 10);

/** The classes around a file's dates, and those that the file adds. */
export class Timetable {
  private readonly bySlot = new Map<string, Placed>();
  private readonly byRoomAndDay = new Map<string, Placed[]>();
  private readonly byNameAndStart = new Map<string, Placed>();

  static async load(db: Reader, starts: string[]): Promise<Timetable> {
    const timetable = new Timetable();
    const sorted = starts.toSorted();
    const [first, last] = [sorted[0], sorted.at(-1)];
    if (!first || !last) return timetable;
    const [from, until] = [toInstant(Date.parse(first) - DAY), toInstant(Date.parse(last) + DAY)];
    const classes = db
      .selectFrom('classSessions as session')
      .innerJoin('classTypes', 'classTypes.id', 'session.classTypeId')
      .select(['name', 'seriesId', 'instructorName', 'room', 'startsAt', 'durationMin'])
      .select(['capacity', 'status']);
    const stored = classes.where('startsAt', '>=', from).where('startsAt', '<', until);
    for (const session of await stored.execute()) {
      if (session.status === 'scheduled') timetable.add(session);
      else timetable.bySlot.set(slotOf(session), session);
    }
    // A class that staff have since moved or renamed still answers to its place in the file.
    const imported = classes
      .innerJoin('importedClasses', 'importedClasses.sessionId', 'session.id')
      .select('slot')
      .where('slot', '>=', from)
      .where('slot', '<', until);
    for (const session of await imported.execute()) timetable.bySlot.set(session.slot, session);
    return timetable;
  }

  find(place: Place): Placed | undefined {
    return this.bySlot.get(slotOf(place));
  }

  /** A class that is in the same room at the same time, or the same class in another room. */
  clashWith(session: Placed): Placed | undefined {
    return (
      this.byRoomAndDay
        .get(`${dayOf(session)} ${fold(session.room)}`)
        ?.find((other) => overlaps(other, session)) ??
      this.byNameAndStart.get(`${session.startsAt} ${fold(session.name)}`)
    );
  }

  add(session: Placed): void {
    this.bySlot.set(slotOf(session), session);
    this.byNameAndStart.set(`${session.startsAt} ${fold(session.name)}`, session);
    const key = `${dayOf(session)} ${fold(session.room)}`;
    const sharing = this.byRoomAndDay.get(key);
    if (sharing) sharing.push(session);
    else this.byRoomAndDay.set(key, [session]);
  }
}
