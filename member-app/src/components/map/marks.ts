import type { Centre, Room, StartKind } from '@fitness/contract';
import { type MapPosition, positionOnMap } from '@fitness/map';
import { MAP_PIN } from '@fitness/ui';
import type { DisplayedMap } from '@/hooks/map';
import type { ChosenWalk } from '@/hooks/walks';
import type { Focus } from './viewport';

/** What is drawn over the picture. */
export interface MapMarks {
  entrance: MapPosition;
  walk?: { kind: StartKind; points: MapPosition[] };
  room?: MapPosition;
  /** The map in words, for someone who cannot see it. */
  description: string;
}

const GAP = 8;
const PIN_MARGIN = { top: MAP_PIN.tip + GAP, right: 40, bottom: 14, left: 40 };
const LINE_MARGIN = { top: 20, right: 20, bottom: 14, left: 20 };

export function marksFor(
  { bounds, entrance }: DisplayedMap,
  { name, gettingHere }: Centre,
  { chosen, room }: { chosen?: ChosenWalk; room?: Room },
): MapMarks {
  const roomPosition = (room?.pin && positionOnMap(bounds, room.pin)) ?? undefined;
  const description = [
    `Map of the area around ${name}. A pin marks the main entrance.`,
    ...gettingHere.filter(({ mode }) => mode === 'entrance').map(({ text }) => text),
    chosen && `A line shows the walk from ${chosen.walk.name}.`,
    roomPosition && `Another pin marks ${room?.name}.`,
  ];
  return {
    entrance,
    walk: chosen && {
      kind: chosen.walk.kind,
      points: chosen.route.path.flatMap(([lat, lng]) => positionOnMap(bounds, { lat, lng }) ?? []),
    },
    room: roomPosition,
    description: description.filter(Boolean).join(' '),
  };
}

/** The pins, and the corners of the walk. */
export function focusOf({ entrance, walk, room }: MapMarks): Focus[] {
  const pins = [entrance, ...(room ? [room] : [])].map((pin) => ({ ...pin, margin: PIN_MARGIN }));
  if (!walk) return pins;
  const corners = [Math.min, Math.max].map((extreme) => ({
    x: extreme(...walk.points.map(({ x }) => x)),
    y: extreme(...walk.points.map(({ y }) => y)),
    margin: LINE_MARGIN,
  }));
  return [...pins, ...corners];
}
