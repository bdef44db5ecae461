import { DirectedGraph } from 'graphology';
import { dijkstra } from 'graphology-shortest-path';
import { distance } from '../geometry';
import { isSteps, nodeAccess, wayAccess } from './access';
import type { Junction, PathGraph, Stretch } from './network';

/** How many times its length a private way counts when it is not part of the centre's own grounds. */
const OTHERS_GROUND_COST = 5;

/** Going from a node along a stretch. A private gate makes the stretch beyond it private. */
export function isPrivateMove(from: Junction, { tags }: Stretch): boolean {
  return nodeAccess(from.tags) === 'private' || (!!tags.highway && wayAccess(tags) === 'private');
}

interface Move {
  from: string;
  metres: number;
  isPrivate: boolean;
}

function reachable(
  moves: DirectedGraph<object, Move>,
  from: Iterable<string>,
  isPrivate: boolean,
): Set<string> {
  const seen = new Set(from);
  for (const node of seen) {
    moves.forEachOutEdge(node, (_edge, move, _source, target) => {
      if (move.isPrivate === isPrivate) seen.add(target);
    });
  }
  return seen;
}

/**
 * For each node that connects, the nodes of its shortest walk to the entrance. A node that public
 * ways reach is given no private one.
 */
export function shortestWalks(
  graph: PathGraph,
  entrance: string,
  { avoidSteps }: { avoidSteps: boolean },
): (start: string) => string[] | undefined {
  // The search runs outwards from the entrance, so one serves for every start.
  const moves = new DirectedGraph<object, Move>();
  moves.addNode(entrance);
  graph.forEachEdge((_edge, stretch, source, target, one, other) => {
    const add = (fromId: string, toId: string, from: Junction, to: Junction): void => {
      if (nodeAccess(from.tags) === 'closed') return;
      if (avoidSteps && (isSteps(stretch.tags) || isSteps(from.tags))) return;
      const move = {
        from: fromId,
        metres: distance(from.at, to.at),
        isPrivate: isPrivateMove(from, stretch),
      };
      moves.mergeEdge(fromId, toId, move);
    };
    add(source, target, one, other);
    add(target, source, other, one);
  });

  const byPublicWays = reachable(moves, [entrance], false);
  const shortcuts = moves.filterEdges(
    (_edge, move, _from, to) => move.isPrivate && byPublicWays.has(to),
  );
  for (const edge of shortcuts) moves.dropEdge(edge);
  const grounds = reachable(moves, byPublicWays, true);
  const paths = dijkstra.singleSource(moves, entrance, (_edge, { from, metres, isPrivate }) =>
    isPrivate && !grounds.has(from) ? metres * OTHERS_GROUND_COST : metres,
  );
  return (start) => (Object.hasOwn(paths, start) ? paths[start]?.toReversed() : undefined);
}
