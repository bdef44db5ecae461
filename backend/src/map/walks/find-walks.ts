import { hash } from 'node:crypto';
import type { Coordinates, Walk, WalkRoute } from '@fitness/contract';
import { groundFrame } from '../frame';
import { distance, lengthOf } from '../geometry';
import type { OsmExport } from '../osm/parse';
import { composeScene } from '../scene';
import { isSteps } from './access';
import { Directions } from './directions';
import { PathNetwork } from './network';
import { isPrivateMove, shortestWalks } from './shortest-walks';
import { addStarts, START_KINDS, type Start } from './starts';

const LONGEST_WALK_METRES = 1500;
/** After the nearest of a kind, another is offered only if it is at most this much further. */
const MOST_EXTRA_METRES = 400;

export interface FoundWalks {
  /** Nearest first, each with the key of the feature at which it starts. */
  walks: { startKey: string; walk: Walk }[];
  /** What staff should know about those that are missing. */
  notes: string[];
}

/** The nearest few of each kind by walking distance. Of those that share a name, the nearest serves. */
function chooseNearest<Candidate extends Start & { metres: number }>(
  all: Candidate[],
): Candidate[] {
  const chosen: Candidate[] = [];
  for (const candidate of all.toSorted((a, b) => a.metres - b.metres)) {
    const { kind, name, metres } = candidate;
    const ofKind = chosen.filter((each) => each.kind === kind);
    const limit = Math.min(LONGEST_WALK_METRES, (ofKind[0]?.metres ?? metres) + MOST_EXTRA_METRES);
    const repeated = ofKind.some((each) => each.name === name);
    if (metres <= limit && ofKind.length < START_KINDS[kind].most && !repeated)
      chosen.push(candidate);
  }
  return chosen;
}

export function findWalks(osm: OsmExport, entrance: Coordinates): FoundWalks {
  const frame = groundFrame(entrance, LONGEST_WALK_METRES);
  const scene = composeScene(osm, frame);
  const network = new PathNetwork(osm, scene, frame);
  const door = network.addPlace(frame.entrance);
  if (!door) {
    const note =
      'No mapped path comes near the entrance, so there are no walks. Check that it is at the door.';
    return { walks: [], notes: [note] };
  }
  const starts = addStarts(scene, network);
  network.crossSquares();

  const { graph } = network;
  const directions = new Directions(graph, scene);
  const lineOf = (nodes: string[]) => nodes.map((node) => graph.getNodeAttribute(node, 'at'));

  function routeAlong(nodes: string[]): WalkRoute {
    const line = lineOf(nodes);
    const moves = nodes.slice(1).map((node, index) => ({
      junction: graph.getNodeAttributes(node),
      stretch: graph.getEdgeAttributes(node, nodes[index]),
    }));
    return {
      metres: Math.round(lengthOf(line)),
      path: line
        .filter(
          (point, index) =>
            index === 0 ||
            index === line.length - 1 ||
            [line[index - 1], line.at(-1)].every((other) => other && distance(point, other) > 0.05),
        )
        .map((point) => frame.unproject(point).toReversed() as [number, number]),
      directions: directions.describe(nodes),
      hasSteps: moves.some(
        ({ junction, stretch }) => isSteps(junction.tags) || isSteps(stretch.tags),
      ),
      usesPrivateWay: moves.some(({ junction, stretch }) => isPrivateMove(junction, stretch)),
    };
  }

  const shortestFrom = shortestWalks(graph, door, { avoidSteps: false });
  const withoutStepsFrom = shortestWalks(graph, door, { avoidSteps: true });
  const connected = starts.flatMap((start) => {
    const nodes = shortestFrom(start.node);
    return nodes ? [{ ...start, nodes, metres: lengthOf(lineOf(nodes)) }] : [];
  });
  // A gate that might be a house's is a way in only if a walk from elsewhere goes through it.
  const others = chooseNearest(connected.filter(({ mayBeDomestic }) => !mayBeDomestic));
  const isWayIn = ({ mayBeDomestic, node }: Start): boolean =>
    !mayBeDomestic || others.some(({ nodes }) => nodes.includes(node));
  const walks = chooseNearest(connected.filter(isWayIn)).map(
    ({ key, kind, node, name, restriction, nodes }) => {
      const route = routeAlong(nodes);
      const detour = route.hasSteps ? withoutStepsFrom(node) : undefined;
      const avoidingSteps = detour ? routeAlong(detour) : null;
      const id = hash('sha1', `${kind} ${key}`, 'hex').slice(0, 12);
      return { startKey: key, walk: { id, kind, name, restriction, ...route, avoidingSteps } };
    },
  );

  const notes: string[] = [];
  if (connected.length === 0 && starts.length > 0) {
    notes.push(
      'The paths at the entrance connect to no stop, gate or parking, so there are no walks. Join them up on OpenStreetMap, and export again.',
    );
  } else if (!walks.some(({ walk }) => walk.kind === 'busStop' || walk.kind === 'station')) {
    notes.push(
      'The export has no bus stop or station within a walk of 1.5 km. A larger export may bring one in.',
    );
  }
  return { walks, notes };
}
