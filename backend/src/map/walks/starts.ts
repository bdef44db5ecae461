import type { StartKind } from '@fitness/contract';
import { distance, distanceToLines, isRing, type Point } from '../geometry';
import { isPublic, namesOf } from '../osm/kinds';
import type { Tags } from '../osm/parse';
import { type Feature, middleOf, ofKind, type Scene, type Shape } from '../scene';
import { nodeAccess } from './access';
import type { PathNetwork } from './network';
import { isPrivateMove } from './shortest-walks';

export interface Start {
  key: string;
  kind: StartKind;
  node: string;
  name: string;
  restriction: string | null;
  /** An unnamed gate on a driveway or private way, which may be only a house's. */
  mayBeDomestic: boolean;
}

/** What an unnamed one is called, and the most walks that are offered from each kind. */
export const START_KINDS: Record<StartKind, { noun: string; most: number }> = {
  station: { noun: 'Station', most: 2 },
  busStop: { noun: 'Bus stop', most: 4 },
  gate: { noun: 'Gate', most: 3 },
  carParking: { noun: 'Car park', most: 3 },
  bikeParking: { noun: 'Bike stands', most: 2 },
};

/** Of each kind, this many of the nearest in a straight line are measured on foot. */
const MOST_MEASURED = 40;
/** A station is mapped in the middle of its tracks. */
const STATION_REACH_METRES = 60;
const LANDMARK_METRES = 60;
const RESTRICTIONS = new Map([
  ['customers', 'For customers'],
  ['permit', 'Permit holders only'],
]);

/** "Car park by Library", "Bus stop on College Road" */
function describePlace(scene: Scene, kind: StartKind, at: Point): string {
  const nearest = (shapes: Shape[]): string | undefined =>
    shapes
      .filter(({ tags }) => tags.name)
      .map(({ tags, lines }) => ({ name: namesOf(tags)[0], gap: distanceToLines(lines, at) }))
      .filter(({ name, gap }) => name && gap <= LANDMARK_METRES)
      .sort((a, b) => a.gap - b.gap)[0]?.name;
  const { noun } = START_KINDS[kind];
  if (kind !== 'gate' && distance(at, [0, 0]) <= LANDMARK_METRES)
    return `${noun} near the entrance`;
  const building = nearest(ofKind(scene.areas, 'building'));
  const road = nearest(ofKind(scene.ways, 'mainRoad', 'road', 'street', 'lane'));
  const onRoad = road && `${noun} ${kind === 'busStop' ? 'on' : 'near'} ${road}`;
  const byBuilding = building && `${noun} by ${building}`;
  return (kind === 'busStop' ? (onRoad ?? byBuilding) : (byBuilding ?? onRoad)) ?? noun;
}

/** A gate's node, if it is on a path and not locked. */
function gateNode({ graph }: PathNetwork, { key, tags }: Feature<unknown>): string | undefined {
  const [type, id] = key.split('/');
  return type === 'node' && graph.hasNode(id) && nodeAccess(tags) !== 'closed' ? id : undefined;
}

function mayBeDomestic({ graph }: PathNetwork, node: string): boolean {
  const gate = graph.getNodeAttributes(node);
  return (
    !gate.tags.name &&
    graph.someEdge(
      node,
      (_edge, stretch) => isPrivateMove(gate, stretch) || stretch.tags.service === 'driveway',
    )
  );
}

function nameStart(scene: Scene, kind: StartKind, tags: Tags, at: Point): string {
  const [name] = namesOf(tags);
  const number = /^\w{1,8}$/.test(tags.ref ?? '') ? tags.ref : undefined;
  if (kind === 'busStop' && number)
    return `${name ?? describePlace(scene, kind, at)} (stop ${number})`;
  return name ?? (number ? `${START_KINDS[kind].noun} ${number}` : describePlace(scene, kind, at));
}

/** Adds to the network the stops, stations, gates and parking near the entrance. */
export function addStarts(scene: Scene, network: PathNetwork): Start[] {
  return (Object.keys(START_KINDS) as StartKind[]).flatMap((kind) =>
    ofKind(scene.pois, kind)
      .filter((poi) => (kind === 'gate' ? gateNode(network, poi) : isPublic(poi.tags)))
      .map((poi) => ({ poi, at: middleOf(poi) }))
      .sort((a, b) => distance(a.at, [0, 0]) - distance(b.at, [0, 0]))
      .slice(0, MOST_MEASURED)
      .flatMap(({ poi, at }) => {
        const { key, tags, lines } = poi;
        const own = lines.every(isRing) ? distanceToLines(lines, at) : 0;
        const reach = own + (kind === 'station' ? STATION_REACH_METRES : 0);
        const node = kind === 'gate' ? gateNode(network, poi) : network.addPlace(at, reach);
        if (!node) return [];
        return [
          {
            key,
            kind,
            node,
            name: nameStart(scene, kind, tags, at),
            restriction: (kind !== 'gate' && RESTRICTIONS.get(tags.access ?? '')) || null,
            mayBeDomestic: kind === 'gate' && mayBeDomestic(network, node),
          },
        ];
      }),
  );
}
